import { beforeEach, expect, it } from 'vitest';

import { findFallbackFilms } from '../../src/nightly-sets/candidate-queries.js';
import { createDiscoverParams } from '../../src/themes/discover-params.js';
import type { DiscoverParams } from '../../src/themes/theme.js';
import { GENRE } from '../../src/tmdb/genres.js';
import { setUpTestDatabase } from '../support/database.js';
import { deleteFilmData, insertTestFilm } from '../support/films.js';
import { getScheduledTheme, TONIGHT } from '../support/nightly-sets.js';

const { pool } = await setUpTestDatabase();

beforeEach(() => deleteFilmData(pool));

async function findFallbackIds(params: Partial<DiscoverParams>): Promise<number[]> {
  const theme = { ...getScheduledTheme(TONIGHT), discoverParams: createDiscoverParams(params) };
  const films = await findFallbackFilms(pool, theme, 'US');
  return films.map(film => film.filmId);
}

it("finds the films that have the theme's genres and none that it excludes", async () => {
  await insertTestFilm(pool, { tmdbId: 1, genreIds: [GENRE.comedy, GENRE.war] });
  await insertTestFilm(pool, { tmdbId: 2, genreIds: [GENRE.comedy, GENRE.horror] });
  await insertTestFilm(pool, { tmdbId: 3, genreIds: [GENRE.war] });

  const filmIds = await findFallbackIds({
    genreIds: [GENRE.comedy],
    excludedGenreIds: [GENRE.horror],
  });

  expect(filmIds).toEqual([1]);
});

it("lists the films of the theme's era first", async () => {
  await insertTestFilm(pool, { tmdbId: 1, year: 1990 });
  await insertTestFilm(pool, { tmdbId: 2, year: 1989 });

  expect(await findFallbackIds({ fromYear: 1980, toYear: 1989 })).toEqual([2, 1]);
});
