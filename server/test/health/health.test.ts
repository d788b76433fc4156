import { expect, it } from 'vitest';

import { setUpTestServer } from '../support/server.js';

const server = await setUpTestServer();

it('responds with 200 while the database answers', async () => {
  const response = await server.api.get('/health');

  expect(response.status).toBe(200);
});
