import { describe, expect, it } from 'vitest';

import { markFilmNotFound } from '../../src/films/queries.js';
import { TEST_START_TIME } from '../support/clock.js';
import { insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import {
  CHANGE_TIME,
  EARLIER_TIME,
  insertFilmRange,
  LATER_TIME,
  syncSavedFilms,
} from '../support/sync.js';
import { createTestUser } from '../support/users.js';

const NEXT_YEAR = '2028-01-08T23:00:00.000Z';
const DELETION = { updatedAt: LATER_TIME, deletedAt: LATER_TIME };

const server = await setUpTestServer();
await insertFilmRange(server.pool, 3);

describe('saving', () => {
  it('returns the stored row with the summary of its film', async () => {
    const user = await createTestUser(server);

    const response = await syncSavedFilms(user, [{ filmId: 1, source: 'mood' }]);

    expect(response).toEqual({
      cursor: 1,
      changes: [
        {
          id: expect.any(String),
          userId: user.id,
          filmId: 1,
          source: 'mood',
          savedAt: CHANGE_TIME,
          watched: false,
          updatedAt: CHANGE_TIME,
          deletedAt: null,
          film: {
            tmdbId: 1,
            title: 'Film 1',
            year: 2000,
            runtime: 100,
            voteAverage: 7.5,
            posterPath: '/1.jpg',
          },
        },
      ],
      rejections: [],
      hasMore: false,
      serverTime: TEST_START_TIME,
    });
  });

  it('keeps one unchanged row when a request is retried', async () => {
    const user = await createTestUser(server);
    const lostResponse = await syncSavedFilms(user, [{ filmId: 1 }]);

    const response = await syncSavedFilms(user, [{ filmId: 1 }]);

    expect(response.changes).toEqual(lostResponse.changes);
  });

  it('rejects an unknown film without blocking the other changes', async () => {
    const user = await createTestUser(server);

    const response = await syncSavedFilms(user, [{ filmId: 999 }, { filmId: 1 }]);

    expect(response).toMatchObject({
      changes: [{ filmId: 1 }],
      rejections: [{ filmId: 999, code: 'film_not_found' }],
    });
  });

  it('still syncs a film that TMDB has deleted', async () => {
    const user = await createTestUser(server);
    const { tmdbId, title } = await insertTestFilm(server.pool);
    await syncSavedFilms(user, [{ filmId: tmdbId }]);
    await markFilmNotFound(server.pool, tmdbId, server.clock.now());

    const { changes } = await syncSavedFilms(user, [{ filmId: tmdbId, ...DELETION }]);

    expect(changes).toMatchObject([{ deletedAt: LATER_TIME, film: { title } }]);
  });

  it("does not show another user's rows", async () => {
    await syncSavedFilms(await createTestUser(server), [{ filmId: 1 }]);

    const { changes } = await syncSavedFilms(await createTestUser(server));

    expect(changes).toEqual([]);
  });

  it("does not change another user's rows", async () => {
    const user = await createTestUser(server);
    const { changes: expectedChanges } = await syncSavedFilms(user, [{ filmId: 1 }]);

    await syncSavedFilms(await createTestUser(server), [{ filmId: 1, ...DELETION }]);

    const { changes } = await syncSavedFilms(user);
    expect(changes).toEqual(expectedChanges);
  });
});

describe('conflicts', () => {
  it.each([
    ['accepts a newer', LATER_TIME, true],
    ['accepts an equally new', CHANGE_TIME, true],
    ['returns the stored row for an older', EARLIER_TIME, false],
  ])('%s change', async (_title, updatedAt, expectedWatched) => {
    const user = await createTestUser(server);
    const { cursor } = await syncSavedFilms(user, [{ filmId: 1, watched: false }]);

    const { changes } = await syncSavedFilms(
      user,
      [{ filmId: 1, watched: true, updatedAt }],
      cursor,
    );

    expect(changes).toMatchObject([{ watched: expectedWatched }]);
  });

  it('keeps the newest of several changes to one film in a request', async () => {
    const user = await createTestUser(server);

    const { changes } = await syncSavedFilms(user, [
      { filmId: 1, watched: true, updatedAt: LATER_TIME },
      { filmId: 1, watched: false, updatedAt: EARLIER_TIME },
    ]);

    expect(changes).toMatchObject([{ watched: true }]);
  });

  it('does not restore a deleted film from a device that still holds it', async () => {
    const user = await createTestUser(server);
    await syncSavedFilms(user, [{ filmId: 1, ...DELETION }]);

    const { changes } = await syncSavedFilms(user, [{ filmId: 1 }]);

    expect(changes).toMatchObject([{ deletedAt: LATER_TIME }]);
  });

  it('restores a deleted film with its savedAt after an undo', async () => {
    const user = await createTestUser(server);
    await syncSavedFilms(user, [{ filmId: 1, ...DELETION }]);

    const { changes } = await syncSavedFilms(user, [{ filmId: 1, updatedAt: TEST_START_TIME }]);

    expect(changes).toMatchObject([{ savedAt: CHANGE_TIME, deletedAt: null }]);
  });

  it('clamps future timestamps to the server time', async () => {
    const user = await createTestUser(server);

    const { changes } = await syncSavedFilms(user, [
      { filmId: 1, savedAt: NEXT_YEAR, updatedAt: NEXT_YEAR, deletedAt: NEXT_YEAR },
    ]);

    expect(changes).toMatchObject([
      { savedAt: TEST_START_TIME, updatedAt: TEST_START_TIME, deletedAt: TEST_START_TIME },
    ]);
  });

  it('lets a later edit win over a device whose clock is a year ahead', async () => {
    const user = await createTestUser(server);
    await syncSavedFilms(user, [{ filmId: 1, updatedAt: NEXT_YEAR }]);
    server.clock.advanceTime({ minutes: 1 });

    const updatedAt = server.clock.now().toISOString();
    const { changes } = await syncSavedFilms(user, [{ filmId: 1, watched: true, updatedAt }]);

    expect(changes).toMatchObject([{ watched: true }]);
  });
});
