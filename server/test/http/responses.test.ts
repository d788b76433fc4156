import { expect, it } from 'vitest';

import { routes } from '../../src/route-table.js';
import { insertExampleFilms, sendRequest } from '../support/example-requests.js';
import { setUpTestServer, startTestInstance } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = await setUpTestServer();
await insertExampleFilms(server.pool);
await server.pool.query('UPDATE films SET providers_fetched_at = fetched_at');

it.each(routes.filter(route => route.response && !route.isPublic))(
  '$operationId responds with exactly the fields of its response schema',
  async route => {
    const user = await createTestUser(server);

    const { body } = await sendRequest(user.api, route).expect(200);

    expect(route.response?.parse(body)).toEqual(body);
  },
);

it('responds with not_found to an unknown route', async () => {
  const response = await server.api.get('/v1/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('responds with invalid_request to a path that cannot be decoded', async () => {
  const response = await server.api.get('/v1/films/%E0%A4');

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
});

it.each([
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
  ['Content-Type', 'application/json; charset=unknown'],
  ['Content-Type', 'text/plain'],
])('responds with invalid_request to JSON sent with %s: %s', async (header, value) => {
  const response = await server.api
    .post('/v1/guest-sessions')
    .type('json')
    .set(header, value)
    .send('{"country":"US"}');

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
});

it('hides the cause of an unexpected error from the client', async () => {
  const receiptVerifier = { verifyReceipt: () => Promise.reject(new Error('internal detail')) };
  const user = await createTestUser(await startTestInstance(server, { receiptVerifier }));

  const response = await user.api.put('/v1/entitlement').send({ receipt: 'receipt' });

  expect(response.body).toEqual({
    error: { code: 'internal_error', message: 'unexpected server error' },
  });
});
