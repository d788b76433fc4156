import { randomUUID } from 'node:crypto';

import { countBy, range, uniqBy } from 'lodash-es';
import type { Agent, Test } from 'supertest';
import { expect, it } from 'vitest';

import { insertExampleFilms } from '../support/example-requests.js';
import { setUpTestServer, startTestInstance } from '../support/server.js';
import { createApiClient, createTestUser } from '../support/users.js';

const server = await setUpTestServer();
await insertExampleFilms(server.pool);

/** Sends five concurrent requests to each of two instances, all as one user. */
async function sendToBothInstances(createRequest: (api: Agent) => Test) {
  const { token } = await createTestUser(server);
  const instances = [server, await startTestInstance(server)];
  return Promise.all(
    range(5).flatMap(() =>
      instances.map(instance => createRequest(createApiClient(instance, token))),
    ),
  );
}

it('creates one set per user and night', async () => {
  const responses = await sendToBothInstances(api =>
    api.put('/v1/nightly-sets/2027-01-08').expect(200),
  );

  expect(uniqBy(responses, 'body.id')).toHaveLength(1);
});

it('admits one free Mood Search', async () => {
  const responses = await sendToBothInstances(api =>
    api
      .post('/v1/mood-searches')
      .send({ id: randomUUID(), query: 'a snowy winter drama', timeZone: 'UTC' }),
  );

  expect(countBy(responses, 'status')).toEqual({ 200: 1, 402: 9 });
});

it('sends five sign-in codes to one address', async () => {
  const responses = await sendToBothInstances(api =>
    api.post('/v1/sign-in-codes').send({ email: 'ann@example.com' }),
  );

  expect(countBy(responses, 'status')).toEqual({ 204: 5, 429: 5 });
});
