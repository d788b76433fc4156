import { expect, it } from 'vitest';

import { TEST_START_TIME } from '../support/clock.js';
import { setUpTestServer } from '../support/server.js';
import {
  CHANGE_TIME,
  getFilmIds,
  insertFilmRange,
  LATER_TIME,
  syncSavedFilms,
  syncSeenFilms,
} from '../support/sync.js';
import { createTestUser } from '../support/users.js';

const server = await setUpTestServer();
await insertFilmRange(server.pool, 2);

it('delivers a seen film to another device', async () => {
  const user = await createTestUser(server);
  await syncSeenFilms(user, [{ filmId: 1 }]);

  const { changes } = await syncSeenFilms(user);

  expect(changes).toEqual([{ filmId: 1, updatedAt: CHANGE_TIME, deletedAt: null }]);
});

it('keeps an undo that is newer than the submitted change', async () => {
  const user = await createTestUser(server);
  await syncSeenFilms(user, [{ filmId: 1, updatedAt: LATER_TIME, deletedAt: LATER_TIME }]);

  const { changes } = await syncSeenFilms(user, [{ filmId: 1 }]);

  expect(changes).toMatchObject([{ deletedAt: LATER_TIME }]);
});

it('clamps a future updatedAt to the server time', async () => {
  const user = await createTestUser(server);

  const { changes } = await syncSeenFilms(user, [{ filmId: 1, updatedAt: '2028-01-08T23:00:00Z' }]);

  expect(changes).toMatchObject([{ updatedAt: TEST_START_TIME }]);
});

it('is separate from the saved list', async () => {
  const user = await createTestUser(server);
  await syncSavedFilms(user, [{ filmId: 1 }]);

  const response = await syncSeenFilms(user, [{ filmId: 2 }]);

  expect(getFilmIds(response)).toEqual([2]);
});

it("does not show another user's seen films", async () => {
  await syncSeenFilms(await createTestUser(server), [{ filmId: 1 }]);

  const response = await syncSeenFilms(await createTestUser(server));

  expect(getFilmIds(response)).toEqual([]);
});
