import { chunk, range } from 'lodash-es';
import { expect, it } from 'vitest';

import { holdLock } from '../support/locks.js';
import { setUpTestServer } from '../support/server.js';
import { getFilmIds, insertFilmRange, LATER_TIME, syncSavedFilms } from '../support/sync.js';
import { createTestUser } from '../support/users.js';

const server = await setUpTestServer();
await insertFilmRange(server.pool, 600);

it('returns only the rows that changed after the cursor', async () => {
  const user = await createTestUser(server);
  const { cursor } = await syncSavedFilms(user, [{ filmId: 1 }]);
  await syncSavedFilms(user, [{ filmId: 2 }]);

  const response = await syncSavedFilms(user, [], cursor);

  expect(getFilmIds(response)).toEqual([2]);
});

it('keeps the cursor when nothing changed', async () => {
  const user = await createTestUser(server);
  const { cursor } = await syncSavedFilms(user, [{ filmId: 1 }]);

  const response = await syncSavedFilms(user, [], cursor);

  expect(response).toMatchObject({ cursor, changes: [], hasMore: false });
});

it("delivers another device's deletion as a tombstone", async () => {
  const user = await createTestUser(server);
  const { cursor } = await syncSavedFilms(user, [{ filmId: 1 }]);
  await syncSavedFilms(user, [{ filmId: 1, updatedAt: LATER_TIME, deletedAt: LATER_TIME }]);

  const { changes } = await syncSavedFilms(user, [], cursor);

  expect(changes).toMatchObject([{ filmId: 1, deletedAt: LATER_TIME }]);
});

it('returns a long list in pages of 500', async () => {
  const user = await createTestUser(server);
  for (const filmIds of chunk(range(1, 601), 200)) {
    await syncSavedFilms(
      user,
      filmIds.map(filmId => ({ filmId })),
    );
  }

  const firstPage = await syncSavedFilms(user);
  const secondPage = await syncSavedFilms(user, [], firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([getFilmIds(firstPage), getFilmIds(secondPage)]).toEqual([range(1, 501), range(501, 601)]);
});

it('does not pass a change whose transaction is still open', async () => {
  const user = await createTestUser(server);
  // Saving film 1 pauses at its foreign key check, after it has taken a revision.
  const lock = await holdLock(server.pool, 'SELECT FROM films WHERE tmdb_id = 1 FOR UPDATE');
  const firstSync = syncSavedFilms(user, [{ filmId: 1 }]);
  await lock.waitUntilBlocking(1);
  const secondSync = syncSavedFilms(user, [{ filmId: 2 }]);
  await lock.waitUntilBlocking(2);

  const { cursor } = await syncSavedFilms(user);
  await Promise.all([lock.commitTransaction(), firstSync, secondSync]);

  expect(getFilmIds(await syncSavedFilms(user, [], cursor))).toEqual([1, 2]);
});

it('stores every change of 30 concurrent syncs', async () => {
  const user = await createTestUser(server);
  const filmIds = range(1, 31);

  await Promise.all(filmIds.map(filmId => syncSavedFilms(user, [{ filmId }])));

  expect(getFilmIds(await syncSavedFilms(user))).toEqual(filmIds);
});
