import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { issueSession } from '../../src/auth/session-service.js';
import { upsertSubscription } from '../../src/entitlements/queries.js';
import { insertGuest, updateEmail, updatePreferences } from '../../src/users/queries.js';
import type { User, UserUpdate } from '../../src/users/schemas.js';
import type { TestServer } from './server.js';

export interface TestUser extends User {
  token: string;
  /** Sends requests with this user's bearer token. */
  api: supertest.Agent;
}

export function createApiClient(server: { url: string }, token: string): supertest.Agent {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

export async function createTestGuest(
  server: TestServer,
  preferences: UserUpdate = {},
): Promise<TestUser> {
  const { pool, clock } = server;
  const defaultGuest = await insertGuest(pool, 'US', clock.now());
  const guest = await updatePreferences(pool, { ...defaultGuest, ...preferences });
  const { token } = await issueSession(pool, guest, clock.now());
  return { ...guest, token, api: createApiClient(server, token) };
}

/** Creates a signed-in account on the free plan. */
export async function createTestUser(
  server: TestServer,
  preferences: UserUpdate = {},
): Promise<TestUser & { email: string }> {
  const guest = await createTestGuest(server, preferences);
  const email = `${randomUUID()}@example.com`;
  await updateEmail(server.pool, guest.id, email);
  return { ...guest, email };
}

/** Creates an account whose subscription expires a year after TEST_START_TIME. */
export async function createTestProUser(server: TestServer): Promise<TestUser & { email: string }> {
  const user = await createTestUser(server);
  await upsertSubscription(server.pool, user.id, {
    subscriptionId: randomUUID(),
    plan: 'annual',
    expiresAt: '2028-01-08T23:00:00.000Z',
    inTrial: false,
  });
  return user;
}
