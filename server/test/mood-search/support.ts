import { randomUUID } from 'node:crypto';

import { buildMoodIndex, type MoodIndex } from '../../src/mood-search/indexing/mood-index.js';
import type { MoodSearchRequest } from '../../src/mood-search/schemas.js';
import { searchFilms } from '../../src/mood-search/search-films.js';
import type { FilmDetails } from '../../src/tmdb/types.js';
import { TEST_START_TIME } from '../support/clock.js';
import { buildTestFilm } from '../support/films.js';
import type { TestUser } from '../support/users.js';

export const WINTER_QUERY = 'slow, melancholic, snowy';
export const WINTER_FILM = { keywords: ['slow burn', 'melancholy', 'snow', 'grief'] };

export function buildTestIndex(films: Partial<FilmDetails>[]): Promise<MoodIndex> {
  return buildMoodIndex(films.map(film => buildTestFilm(film)));
}

/** Returns the result films, best first, each with its reason. */
export function getResults(index: MoodIndex, query: string) {
  const { resultFilmIds, reasons } = searchFilms(index, query, new Date(TEST_START_TIME));
  return resultFilmIds.flatMap((filmId, rank) =>
    index.films
      .filter(film => film.tmdbId === filmId)
      .map(film => ({ ...film, reason: reasons[rank] ?? '' })),
  );
}

export function getResultTitles(index: MoodIndex, query: string): string[] {
  return getResults(index, query).map(film => film.title);
}

export function getReasons(index: MoodIndex, query: string): string[] {
  return getResults(index, query).map(film => film.reason);
}

export function postSearch(user: TestUser, overrides: Partial<MoodSearchRequest> = {}) {
  return user.api
    .post('/v1/mood-searches')
    .send({ id: randomUUID(), query: WINTER_QUERY, timeZone: 'America/New_York', ...overrides });
}

export async function postSearches(user: TestUser, searchCount: number): Promise<void> {
  for (let count = 0; count < searchCount; count++) {
    await postSearch(user).expect(200);
  }
}
