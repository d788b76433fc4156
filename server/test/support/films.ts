import type { Database } from '../../src/db/query.js';
import { upsertFilm } from '../../src/films/queries.js';
import { GENRE } from '../../src/tmdb/genres.js';
import type { CountryOffers, FilmDetails } from '../../src/tmdb/types.js';
import { TEST_START_TIME } from './clock.js';

// Above the ids that tests write out.
let nextTmdbId = 1_000_000;

/** Builds an offerable film with a unique `tmdbId`. */
export function buildTestFilm(overrides: Partial<FilmDetails> = {}): FilmDetails {
  const tmdbId = overrides.tmdbId ?? nextTmdbId++;
  return {
    tmdbId,
    title: `Film ${tmdbId}`,
    originalTitle: overrides.title ?? `Film ${tmdbId}`,
    year: 2000,
    overview: 'Something happens to someone.',
    tagline: '',
    posterPath: `/${tmdbId}.jpg`,
    runtime: 100,
    genreIds: [GENRE.drama],
    keywords: [],
    directors: [],
    leadActors: [],
    voteAverage: 7.5,
    voteCount: 1_000,
    originalLanguage: 'en',
    certification: 'PG-13',
    trailerUrl: null,
    isOfferable: true,
    ...overrides,
  };
}

export function buildTestFilms(
  filmCount: number,
  overrides: Partial<FilmDetails> = {},
): FilmDetails[] {
  return Array.from({ length: filmCount }, () => buildTestFilm(overrides));
}

export async function insertTestFilm(
  db: Database,
  overrides: Partial<FilmDetails> = {},
): Promise<FilmDetails> {
  const film = buildTestFilm(overrides);
  await upsertFilm(db, film, new Date(TEST_START_TIME));
  return film;
}

/** Inserts `filmCount` films with the same `overrides` and returns their ids. */
export async function insertTestFilms(
  db: Database,
  filmCount: number,
  overrides: Partial<FilmDetails> = {},
): Promise<number[]> {
  const filmIds: number[] = [];
  while (filmIds.length < filmCount) {
    const film = await insertTestFilm(db, overrides);
    filmIds.push(film.tmdbId);
  }
  return filmIds;
}

/** Builds a US list with Netflix only. */
export function buildTestOffers(overrides: Partial<CountryOffers> = {}): CountryOffers {
  return {
    country: 'US',
    stream: ['Netflix'],
    streamProviderIds: [8],
    rent: [],
    buy: [],
    link: 'https://www.themoviedb.org/movie/1-test/watch?locale=US',
    ...overrides,
  };
}

/** Call it after the users are deleted, because their records refer to films. */
export async function deleteFilmData(db: Database): Promise<void> {
  await db.query(
    'DELETE FROM theme_candidates; DELETE FROM provider_lists; DELETE FROM providers; DELETE FROM films',
  );
}
