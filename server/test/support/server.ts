import supertest from 'supertest';
import { afterAll, beforeEach, onTestFinished } from 'vitest';

import { fakeReceiptVerifier } from '../../dev/fake-receipt-verifier.js';
import { startLoopbackServer } from '../../dev/loopback-server.js';
import { startSmtpInbox, type SmtpInbox } from '../../dev/smtp-inbox.js';
import { createApp } from '../../src/app.js';
import {
  createDependencies,
  type Dependencies,
  type ExternalDependencies,
} from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mailer.js';
import { createTmdbClient } from '../../src/tmdb/client.js';
import { createTestClock, TEST_START_TIME, type TestClock } from './clock.js';
import { createTestPool, setUpTestDatabase } from './database.js';

export const TEST_MAIL_FROM = 'Duskpick <sign-in@example.com>';

type Overrides = Partial<Omit<ExternalDependencies, 'pool' | 'clock'>>;

/** A running server. It is also its own Dependencies, so it can be passed to a service or a job. */
export interface TestServer extends Dependencies {
  clock: TestClock;
  url: string;
  databaseUrl: string;
  /** Sends requests without a token. */
  api: supertest.Agent;
  inbox: SmtpInbox;
  /** Responds to every request with 503. */
  unavailableTmdbUrl: string;
}

/**
 * Starts the app on its own database. Call it at the top level of a test file. Each test starts at
 * TEST_START_TIME with no users; film data remains for the whole file. TMDB is down unless
 * `overrides` has a `tmdbClient`.
 */
export async function setUpTestServer(overrides: Overrides = {}): Promise<TestServer> {
  const { pool, databaseUrl } = await setUpTestDatabase();
  const clock = createTestClock();
  const logger = createLogger(process.env.LOG_ERRORS ? 'error' : 'silent');
  const unavailableTmdbUrl = await setUpUnavailableTmdb();
  const inbox = await startSmtpInbox(logger);
  const dependencies = createDependencies({
    pool,
    clock,
    logger,
    tmdbClient: createTmdbClient({
      apiToken: 'test',
      baseUrl: unavailableTmdbUrl,
      retryDelayMs: 1,
    }),
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: TEST_MAIL_FROM }),
    receiptVerifier: fakeReceiptVerifier,
    signInSecret: 'test-sign-in-secret',
    trustedProxyCount: 0,
    ...overrides,
  });
  const { url, close } = await startLoopbackServer(createApp(dependencies));

  beforeEach(async () => {
    clock.setTime(TEST_START_TIME);
    dependencies.filmCache.clearEntries();
    await pool.query(
      'DELETE FROM sessions; DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM rate_limits',
    );
  });
  afterAll(() => Promise.all([close(), inbox.close()]));

  return {
    ...dependencies,
    clock,
    url,
    databaseUrl,
    api: supertest.agent(url),
    inbox,
    unavailableTmdbUrl,
  };
}

/** Starts another instance on the database of `server`, for the current test only. */
export async function startTestInstance(
  server: TestServer,
  { databaseUrl = server.databaseUrl, ...overrides }: Overrides & { databaseUrl?: string } = {},
): Promise<TestServer> {
  const pool = createTestPool(databaseUrl);
  const dependencies = createDependencies({ ...server, ...overrides, pool });
  const { url, close } = await startLoopbackServer(createApp(dependencies));
  onTestFinished(async () => {
    await close();
    await pool.end();
  });
  return { ...server, ...dependencies, clock: server.clock, url, api: supertest.agent(url) };
}

async function setUpUnavailableTmdb(): Promise<string> {
  const { url, close } = await startLoopbackServer((_request, response) =>
    response.writeHead(503).end(),
  );
  afterAll(close);
  return `${url}/3`;
}
