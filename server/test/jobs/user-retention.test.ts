import { range } from 'lodash-es';
import { expect, it } from 'vitest';

import { deleteExpiredUserData } from '../../src/jobs/user-retention.js';
import { findTablesContaining } from '../support/database.js';
import { setUpTestServer } from '../support/server.js';
import { requestCode, submitCode } from '../support/sign-in.js';
import { createTestGuest, createTestUser } from '../support/users.js';

const EMAIL = 'ann@example.com';
const server = await setUpTestServer();

async function countRows(tableName: string) {
  const { rowCount } = await server.pool.query(`SELECT FROM ${tableName}`);
  return rowCount;
}

it('deletes every guest that was unused for 180 days', async () => {
  await Promise.all(range(120).map(() => createTestGuest(server)));
  server.clock.advanceTime({ days: 180 });

  await deleteExpiredUserData(server);

  expect(await countRows('users')).toBe(0);
});

it('keeps a guest that was used within 180 days', async () => {
  const guest = await createTestGuest(server);
  server.clock.advanceTime({ days: 100 });
  await guest.api.get('/v1/me');
  server.clock.advanceTime({ days: 100 });

  await deleteExpiredUserData(server);

  const response = await guest.api.get('/v1/me');
  expect(response.status).toBe(200);
});

it("deletes an unused account's session but keeps the account", async () => {
  const user = await createTestUser(server);
  server.clock.advanceTime({ days: 180 });

  await deleteExpiredUserData(server);

  expect(await findTablesContaining(server.pool, [user.id])).toEqual(['users']);
});

it('deletes the expired token hashes of a deleted account', async () => {
  const user = await createTestUser(server);
  await user.api.delete('/v1/me').expect(204);
  server.clock.advanceTime({ days: 180 });

  await deleteExpiredUserData(server);

  expect(await countRows('sessions')).toBe(0);
});

it('deletes an expired sign-in code', async () => {
  await requestCode(server, EMAIL);
  server.clock.advanceTime({ minutes: 10 });

  await deleteExpiredUserData(server);

  expect(await countRows('sign_in_codes')).toBe(0);
});

it('keeps a valid sign-in code', async () => {
  const code = await requestCode(server, EMAIL);

  await deleteExpiredUserData(server);

  const response = await submitCode(server, EMAIL, code);
  expect(response.status).toBe(200);
});

it('deletes only the rate limit counters that have expired', async () => {
  await server.pool.query("INSERT INTO rate_limits VALUES ('expired', 1, 0), ('active', 1, $1)", [
    Number.MAX_SAFE_INTEGER,
  ]);

  await deleteExpiredUserData(server);

  const { rows } = await server.pool.query('SELECT key FROM rate_limits');
  expect(rows).toEqual([{ key: 'active' }]);
});
