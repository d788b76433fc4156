import { expect, it } from 'vitest';

import { routes } from '../../src/route-table.js';
import { sendRequest } from '../support/example-requests.js';
import { holdLock } from '../support/locks.js';
import { setUpTestServer, startTestInstance } from '../support/server.js';
import {
  buildSavedFilmChange,
  getFilmIds,
  insertFilmRange,
  syncSavedFilms,
} from '../support/sync.js';
import { startTcpProxy } from '../support/tcp-proxy.js';
import { createTestUser, type TestUser } from '../support/users.js';

const DATABASE_UNAVAILABLE = { status: 503, body: { error: { code: 'database_unavailable' } } };

const server = await setUpTestServer();
await insertFilmRange(server.pool, 2);

async function startProxiedInstance() {
  const proxy = await startTcpProxy(server.databaseUrl);
  const instance = await startTestInstance(server, { databaseUrl: proxy.url });
  return { proxy, user: await createTestUser(instance) };
}

/** Saves film 1, and calls `injectFault` while that transaction is open. */
async function interruptSave(user: TestUser, injectFault: () => unknown) {
  const lock = await holdLock(server.pool, 'LOCK sync_counters IN EXCLUSIVE MODE');
  const [response] = await Promise.all([
    user.api
      .post('/v1/saved-films/sync')
      .send({ cursor: 0, changes: [buildSavedFilmChange({ filmId: 1 })] }),
    lock.waitUntilBlocking(1).then(injectFault),
  ]);
  await lock.commitTransaction();
  return response;
}

it.each(routes)('$operationId responds with 503 during an outage', async route => {
  const { proxy, user } = await startProxiedInstance();
  proxy.startOutage();

  const response = await sendRequest(user.api, route);

  expect(response).toMatchObject(DATABASE_UNAVAILABLE);
});

it('recovers after an outage without a restart', async () => {
  const { proxy, user } = await startProxiedInstance();
  proxy.startOutage();
  await user.api.get('/health').expect(503);

  proxy.endOutage();

  expect(getFilmIds(await syncSavedFilms(user, [{ filmId: 1 }]))).toEqual([1]);
});

it('responds with 503 when the connection drops during a transaction', async () => {
  const { proxy, user } = await startProxiedInstance();

  const response = await interruptSave(user, proxy.startOutage);

  expect(response).toMatchObject(DATABASE_UNAVAILABLE);
});

it('stores nothing of a transaction whose connection drops', async () => {
  const { proxy, user } = await startProxiedInstance();

  await interruptSave(user, proxy.startOutage);

  proxy.endOutage();
  expect(getFilmIds(await syncSavedFilms(user, [{ filmId: 2 }]))).toEqual([2]);
});

it('responds with 503 when PostgreSQL terminates the connection', async () => {
  const user = await createTestUser(server);

  const response = await interruptSave(user, () =>
    server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    ),
  );

  expect(response).toMatchObject(DATABASE_UNAVAILABLE);
});
