import { omit } from 'lodash-es';
import { expect, it } from 'vitest';

import { hashEmail } from '../../src/auth/hashes.js';
import { routes } from '../../src/route-table.js';
import { dumpTables, findTablesContaining } from '../support/database.js';
import { insertExampleFilms, sendRequest } from '../support/example-requests.js';
import { holdLock } from '../support/locks.js';
import { setUpTestServer } from '../support/server.js';
import { requestCode, signIn } from '../support/sign-in.js';
import { getFilmIds, syncSavedFilms } from '../support/sync.js';
import { createTestGuest, createTestUser, type TestUser } from '../support/users.js';

const EMAIL = 'ann@example.com';
const server = await setUpTestServer();
await insertExampleFilms(server.pool);

/** Derived from the route table, so it covers the data of routes that are added later. */
async function callEveryWritingRoute(user: TestUser) {
  const writingRoutes = routes.filter(
    route => !route.isPublic && ['post', 'put', 'patch'].includes(route.method),
  );
  for (const route of writingRoutes) {
    await sendRequest(user.api, route).expect(200);
  }
}

it("leaves no table with the account's id or address", async () => {
  const user = await signIn(server, EMAIL);
  await callEveryWritingRoute(user);
  await requestCode(server, EMAIL);

  await user.api.delete('/v1/me').expect(204);

  const identifiers = [user.id, EMAIL, hashEmail(server.signInSecret, EMAIL)];
  expect(await findTablesContaining(server.pool, identifiers)).toEqual([]);
});

it('returns every table except sessions to its state before the account existed', async () => {
  await syncSavedFilms(await createTestUser(server), [{ filmId: 6 }]);
  const expectedTables = omit(await dumpTables(server.pool), 'sessions');
  const user = await createTestUser(server);
  await callEveryWritingRoute(user);

  await user.api.delete('/v1/me').expect(204);

  expect(omit(await dumpTables(server.pool), 'sessions')).toEqual(expectedTables);
});

it("deletes a guest's data", async () => {
  const guest = await createTestGuest(server);
  await syncSavedFilms(guest, [{ filmId: 1 }]);

  await guest.api.delete('/v1/me').expect(204);

  expect(await findTablesContaining(server.pool, [guest.id])).toEqual([]);
});

it("responds with account_deleted to the account's other devices", async () => {
  const user = await createTestUser(server);
  const otherDevice = await signIn(server, user.email);

  await user.api.delete('/v1/me').expect(204);

  const response = await otherDevice.api.get('/v1/me');
  expect(response).toMatchObject({ status: 401, body: { error: { code: 'account_deleted' } } });
});

it('starts with an empty saved list when the address signs in again', async () => {
  const user = await createTestUser(server);
  await syncSavedFilms(user, [{ filmId: 1 }]);
  await user.api.delete('/v1/me').expect(204);

  const newUser = await signIn(server, user.email);

  expect(getFilmIds(await syncSavedFilms(newUser))).toEqual([]);
});

it('responds with 401 to a write that is in progress during the deletion', async () => {
  const user = await createTestUser(server);
  const deletion = await holdLock(server.pool, 'DELETE FROM users');

  const [response] = await Promise.all([
    user.api.put('/v1/nightly-sets/2027-01-08'),
    deletion.waitUntilBlocking(1).then(deletion.commitTransaction),
  ]);

  expect(response.status).toBe(401);
});
