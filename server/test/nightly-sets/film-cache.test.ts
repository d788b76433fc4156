import { expect, it } from 'vitest';

import { createFilmCache } from '../../src/nightly-sets/film-cache.js';
import { setUpTestDatabase } from '../support/database.js';
import { insertTestFilms } from '../support/films.js';
import { getScheduledTheme, insertStreamingCandidates, TONIGHT } from '../support/nightly-sets.js';

const { pool } = await setUpTestDatabase();

it('returns films in the requested order when only some are cached', async () => {
  const filmCache = createFilmCache(pool);
  const filmIds = (await insertTestFilms(pool, 3)).toReversed();
  await filmCache.getFilms(filmIds.slice(1));

  const films = await filmCache.getFilms(filmIds);

  expect(films.map(film => film.tmdbId)).toEqual(filmIds);
});

it("does not return one country's services for another", async () => {
  const filmCache = createFilmCache(pool);
  await insertStreamingCandidates(pool, 1);
  await filmCache.getThemeCandidates(getScheduledTheme(TONIGHT), 'US');

  const candidates = await filmCache.getThemeCandidates(getScheduledTheme(TONIGHT), 'GB');

  expect(candidates).toMatchObject([{ streamProviderIds: [] }]);
});
