import { compact } from 'lodash-es';
import { LRUCache } from 'lru-cache';

import type { Pool } from '../db/pool.js';
import { findFilms } from '../films/queries.js';
import type { Film } from '../films/schemas.js';
import type { Theme } from '../themes/theme.js';
import { findThemeCandidates } from './candidate-queries.js';
import type { Candidate } from './select-films.js';

// Jobs change this data once a day, so expiry is the only invalidation that it needs.
const TTL_MS = 60_000;
const MAX_FILM_COUNT = 5_000;
const MAX_CANDIDATE_LIST_COUNT = 500;

/** At 17:00 a whole time zone draws from one theme, so each instance keeps its films in memory. */
export interface FilmCache {
  /** Returns the films in the order of `filmIds`, and omits unknown ids. */
  getFilms(filmIds: number[]): Promise<Film[]>;
  getThemeCandidates(theme: Theme, country: string): Promise<Candidate[]>;
  clearEntries(): void;
}

export function createFilmCache(pool: Pool): FilmCache {
  const films = new LRUCache<number, Film>({ max: MAX_FILM_COUNT, ttl: TTL_MS });
  const candidateLists = new LRUCache<string, Candidate[], { theme: Theme; country: string }>({
    max: MAX_CANDIDATE_LIST_COUNT,
    ttl: TTL_MS,
    fetchMethod: (_key, _staleValue, { context }) =>
      findThemeCandidates(pool, context.theme, context.country),
  });

  return {
    async getFilms(filmIds) {
      const cachedFilms = compact(filmIds.map(filmId => films.get(filmId)));
      if (cachedFilms.length === filmIds.length) {
        return cachedFilms;
      }
      const storedFilms = await findFilms(pool, filmIds);
      for (const film of storedFilms) {
        films.set(film.tmdbId, film);
      }
      return storedFilms;
    },
    getThemeCandidates: (theme, country) =>
      candidateLists.forceFetch(`${theme.id}:${country}`, { context: { theme, country } }),
    clearEntries() {
      films.clear();
      candidateLists.clear();
    },
  };
}
