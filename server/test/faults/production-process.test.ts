import { range } from 'lodash-es';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createFakeReceipt } from '../../dev/fake-receipt-verifier.js';
import { insertExampleFilms } from '../support/example-requests.js';
import { holdLock } from '../support/locks.js';
import { spawnProductionProcess, startProductionProcess } from '../support/production-process.js';
import { setUpTestServer } from '../support/server.js';
import { signIn } from '../support/sign-in.js';
import { getFilmIds, syncSavedFilms } from '../support/sync.js';
import { startTcpProxy } from '../support/tcp-proxy.js';
import { createApiClient } from '../support/users.js';

const server = await setUpTestServer();
await insertExampleFilms(server.pool);

function signInAt({ url }: { url: string }) {
  return signIn({ ...server, url, api: supertest.agent(url) }, 'ann@example.com');
}

describe('a running server', () => {
  it("refuses the fake store's receipts", async () => {
    const user = await signInAt(await startProductionProcess(server));
    const receipt = createFakeReceipt({
      subscriptionId: 'subscription-1',
      plan: 'annual',
      expiresAt: '9999-01-01T00:00:00.000Z',
      inTrial: false,
    });

    const response = await user.api.put('/v1/entitlement').send({ receipt });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_receipt' } } });
  });

  it('finishes the request in progress before it exits on SIGTERM', async () => {
    const production = await startProductionProcess(server);
    const user = await signInAt(production);
    const lock = await holdLock(server.pool, 'SELECT FROM users FOR UPDATE');
    const pendingSync = syncSavedFilms(user, [{ filmId: 1 }]);
    await lock.waitUntilBlocking(1);

    production.child.kill('SIGTERM');
    await production.waitForLog('server shutting down');
    await lock.commitTransaction();

    expect(getFilmIds(await pendingSync)).toEqual([1]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const production = await startProductionProcess(server);

    production.child.kill('SIGTERM');

    expect(await production.exit).toMatchObject({ exitCode: 0 });
  });

  it('loses no acknowledged change when it is killed during syncs', async () => {
    const production = await startProductionProcess(server);
    const user = await signInAt(production);
    const acknowledgedFilmIds: number[] = [];

    await Promise.allSettled(
      range(1, 41).map(async filmId => {
        await syncSavedFilms(user, [{ filmId }]);
        acknowledgedFilmIds.push(filmId);
        if (acknowledgedFilmIds.length === 10) {
          production.child.kill('SIGKILL');
        }
      }),
    );
    await production.exit;

    const api = createApiClient(await startProductionProcess(server), user.token);
    expect(getFilmIds(await syncSavedFilms({ api }))).toEqual(
      expect.arrayContaining(acknowledgedFilmIds),
    );
  });

  it('survives a database outage during a job', async () => {
    await server.pool.query('DROP SCHEMA IF EXISTS pgboss CASCADE');
    // The user-retention job, which runs at startup, waits for this lock.
    const lock = await holdLock(server.pool, 'LOCK sign_in_codes');
    const proxy = await startTcpProxy(server.databaseUrl);
    const production = await startProductionProcess(server, { DATABASE_URL: proxy.url });
    await lock.waitUntilBlocking(1);

    proxy.startOutage();
    await production.waitForLog('unhandled promise rejection');
    proxy.endOutage();

    const response = await supertest(production.url).get('/health');
    expect(response.status).toBe(200);
  });
});

describe('startup', () => {
  it('fails with the name of each invalid variable', async () => {
    const { exit } = spawnProductionProcess(server, {
      TMDB_API_TOKEN: '',
      SIGN_IN_SECRET: 'short',
    });

    expect(await exit).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/TMDB_API_TOKEN.*SIGN_IN_SECRET/s),
    });
  });

  it('fails with one line that names the host, the cause and DATABASE_URL', async () => {
    const proxy = await startTcpProxy(server.databaseUrl);
    proxy.startOutage();

    const { exit } = spawnProductionProcess(server, { DATABASE_URL: proxy.url });

    expect(await exit).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.+\)\. .*DATABASE_URL.*\n$/,
      ),
    });
  });

  it('fails with one line that names the role of a refused login', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.username = 'duskpick_missing_role';
    databaseUrl.password = 'password';

    const { exit } = spawnProductionProcess(server, { DATABASE_URL: databaseUrl.href });

    expect(await exit).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^Cannot connect to PostgreSQL at \S+ \(.*duskpick_missing_role.*\)\. .*DATABASE_URL.*\n$/,
      ),
    });
  });
});
