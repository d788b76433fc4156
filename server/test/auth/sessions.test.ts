import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { routes } from '../../src/route-table.js';
import { TEST_START_TIME } from '../support/clock.js';
import { findTablesContaining } from '../support/database.js';
import { sendRequest } from '../support/example-requests.js';
import { setUpTestServer } from '../support/server.js';
import { signIn } from '../support/sign-in.js';
import { createApiClient, createTestGuest, createTestUser } from '../support/users.js';

const server = await setUpTestServer();

describe('guest sessions', () => {
  it('creates a guest with the default preferences', async () => {
    const response = await server.api.post('/v1/guest-sessions').send({ country: 'gb' });

    expect(response.body.user).toEqual({
      id: expect.any(String),
      email: null,
      country: 'GB',
      createdAt: TEST_START_TIME,
      reminderOn: false,
      reminderTime: '19:00',
      pushToken: null,
      subscribedProviderIds: [],
      maxRuntimeMinutes: null,
      maxCertification: null,
    });
  });

  it('returns a token that authenticates the guest', async () => {
    const { body } = await server.api.post('/v1/guest-sessions').send({ country: 'US' });

    const response = await createApiClient(server, body.token).get('/v1/me');

    expect(response.body).toEqual(body.user);
  });
});

describe('authentication', () => {
  it('exempts only the health check and the routes that create a session', () => {
    const publicOperationIds = routes
      .filter(route => route.isPublic)
      .map(route => route.operationId);

    expect(publicOperationIds).toEqual([
      'getHealth',
      'createGuestSession',
      'requestSignInCode',
      'createSession',
    ]);
  });

  it.each(routes.filter(route => !route.isPublic))(
    'refuses $operationId without a token',
    async route => {
      const response = await sendRequest(server.api, route);

      expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
    },
  );

  it('refuses an unknown token', async () => {
    const response = await createApiClient(server, 'unknown').get('/v1/me');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
  });

  it('expires a session after 180 days without use', async () => {
    const guest = await createTestGuest(server);
    server.clock.advanceTime({ days: 180 });

    const response = await guest.api.get('/v1/me');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
  });

  it('extends a session when it is used', async () => {
    const guest = await createTestGuest(server);
    server.clock.advanceTime({ days: 179 });
    await guest.api.get('/v1/me');
    server.clock.advanceTime({ days: 179 });

    const response = await guest.api.get('/v1/me');

    expect(response.status).toBe(200);
  });

  it('does not store the token', async () => {
    const { token } = await createTestGuest(server);
    const encodings = [
      token,
      Buffer.from(token).toString('hex'),
      Buffer.from(token, 'base64url').toString('hex'),
    ];

    expect(await findTablesContaining(server.pool, encodings)).toEqual([]);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const user = await createTestUser(server);

    await user.api.delete('/v1/sessions/current').expect(204);

    const response = await user.api.get('/v1/me');
    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
  });

  it("keeps the account's other devices signed in", async () => {
    const user = await createTestUser(server);
    const otherDevice = await signIn(server, user.email);

    await user.api.delete('/v1/sessions/current').expect(204);

    const response = await otherDevice.api.get('/v1/me');
    expect(response.status).toBe(200);
  });
});

it('answers each of several concurrent requests with its own user', async () => {
  const guests = await Promise.all(times(10, () => createTestGuest(server)));

  const responses = await Promise.all(guests.map(guest => guest.api.get('/v1/me')));

  expect(responses).toMatchObject(guests.map(({ id }) => ({ body: { id } })));
});
