import { vi } from 'vitest';

import type { TmdbClient } from '../../src/tmdb/client.js';
import { MAX_DISCOVER_PAGE } from '../../src/tmdb/discover.js';
import type { FilmDetails } from '../../src/tmdb/types.js';
import { buildTestOffers } from './films.js';

/**
 * Creates a client that serves `films`, all of them on Netflix in the US. Discover applies only the
 * year range and lists one film per page, so that a few films exercise paging.
 */
export function createTmdbMock(films: FilmDetails[]) {
  return {
    discoverFilms: vi.fn<TmdbClient['discoverFilms']>(
      ({ fromYear = 0, toYear = Infinity }, page) => {
        if (page > MAX_DISCOVER_PAGE) {
          return Promise.reject(new Error(`page ${page} is above ${MAX_DISCOVER_PAGE}`));
        }
        const filmIds = films
          .filter(({ year }) => year !== null && year >= fromYear && year <= toYear)
          .map(film => film.tmdbId);
        return Promise.resolve({
          filmIds: filmIds.slice(page - 1, page),
          pageCount: filmIds.length,
        });
      },
    ),
    getFilmDetails: vi.fn<TmdbClient['getFilmDetails']>(tmdbId =>
      Promise.resolve(films.find(film => film.tmdbId === tmdbId) ?? null),
    ),
    getFilmOffers: vi.fn<TmdbClient['getFilmOffers']>().mockResolvedValue([buildTestOffers()]),
    listProviders: vi
      .fn<TmdbClient['listProviders']>()
      .mockResolvedValue([{ country: 'US', id: 8, name: 'Netflix', displayPriority: 1 }]),
  };
}
