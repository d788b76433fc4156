import { beforeEach, describe, expect, it } from 'vitest';

import {
  findOffers,
  findProviders,
  replaceOffers,
  replaceProviders,
} from '../../src/films/provider-queries.js';
import { findFilm } from '../../src/films/queries.js';
import { refreshCatalog } from '../../src/jobs/catalog.js';
import { eraseExpiredFilmData } from '../../src/jobs/film-retention.js';
import {
  buildTestFilm,
  buildTestOffers,
  deleteFilmData,
  insertTestFilm,
} from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import { CHANGE_TIME, syncSavedFilms } from '../support/sync.js';
import { createTmdbMock } from '../support/tmdb-mock.js';
import { createTestUser, type TestUser } from '../support/users.js';

const FILM_ID = 7;
const FILM_TITLE = 'The Long Dusk';
const PLACEHOLDER_TITLE = 'Film no longer available';

const server = await setUpTestServer();
const { pool, clock } = server;

beforeEach(async () => {
  await deleteFilmData(pool);
  await insertTestFilm(pool, { tmdbId: FILM_ID, title: FILM_TITLE });
  await replaceOffers(pool, FILM_ID, [buildTestOffers()], clock.now());
  await replaceProviders(
    pool,
    [{ country: 'US', id: 8, name: 'Netflix', displayPriority: 1 }],
    clock.now(),
  );
});

it('keeps a film for 180 days', async () => {
  clock.advanceTime({ days: 180 });

  await eraseExpiredFilmData(server);

  expect((await findFilm(pool, FILM_ID))?.title).toBe(FILM_TITLE);
});

describe('after 181 days without a refresh', () => {
  beforeEach(async () => {
    clock.advanceTime({ days: 181 });
    await eraseExpiredFilmData(server);
  });

  it('replaces a film with a placeholder', async () => {
    expect(await findFilm(pool, FILM_ID)).toMatchObject({
      title: PLACEHOLDER_TITLE,
      overview: '',
      posterPath: null,
      year: null,
      genreIds: [],
    });
  });

  it('deletes the provider lists', async () => {
    expect(await findOffers(pool, FILM_ID, 'US')).toEqual({ fetchedAt: null, offers: null });
  });

  it("deletes the country's services", async () => {
    expect(await findProviders(pool, 'US')).toEqual([]);
  });

  it('lets the next catalog run restore a film that TMDB still has', async () => {
    const film = buildTestFilm({ tmdbId: FILM_ID, title: FILM_TITLE });

    await refreshCatalog({ ...server, tmdbClient: createTmdbMock([film]) });

    expect((await findFilm(pool, FILM_ID))?.title).toBe(FILM_TITLE);
  });
});

describe.each([
  { days: 31, expectedTitle: FILM_TITLE },
  { days: 181, expectedTitle: PLACEHOLDER_TITLE },
])(
  'a saved film that is a 404 at TMDB, $days days after its last refresh',
  ({ days, expectedTitle }) => {
    let user: TestUser;

    beforeEach(async () => {
      clock.advanceTime({ days });
      user = await createTestUser(server);
      await syncSavedFilms(user, [{ filmId: FILM_ID }]);
      await refreshCatalog({ ...server, tmdbClient: createTmdbMock([]) });
      await eraseExpiredFilmData(server);
    });

    it('is still listed', async () => {
      const { changes } = await syncSavedFilms(user);

      expect(changes).toMatchObject([{ film: { title: expectedTitle } }]);
    });

    it('still syncs a change', async () => {
      const { changes } = await syncSavedFilms(user, [{ filmId: FILM_ID, watched: true }]);

      expect(changes).toMatchObject([{ watched: true }]);
    });

    it('can still be deleted', async () => {
      const { changes } = await syncSavedFilms(user, [{ filmId: FILM_ID, deletedAt: CHANGE_TIME }]);

      expect(changes).toMatchObject([{ deletedAt: CHANGE_TIME }]);
    });
  },
);
