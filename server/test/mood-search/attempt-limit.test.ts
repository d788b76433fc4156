import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { SEARCH_ATTEMPTS_PER_USER } from '../../src/mood-search/attempt-limit.js';
import { insertTestFilm } from '../support/films.js';
import { setUsedCount } from '../support/rate-limits.js';
import { setUpTestServer } from '../support/server.js';
import { createTestUser, type TestUser } from '../support/users.js';
import { postSearch, WINTER_FILM } from './support.js';

const GIBBERISH = { query: 'asdkjh qwelkj' };

const server = await setUpTestServer();
await insertTestFilm(server.pool, WINTER_FILM);

async function createUserWithOneRemainingAttempt(): Promise<TestUser> {
  const user = await createTestUser(server);
  await postSearch(user, GIBBERISH).expect(200);
  await setUsedCount(server.pool, SEARCH_ATTEMPTS_PER_USER, SEARCH_ATTEMPTS_PER_USER.maxCount - 1);
  return user;
}

it('counts a search without results as an attempt', async () => {
  const user = await createUserWithOneRemainingAttempt();
  await postSearch(user, GIBBERISH).expect(200);

  const response = await postSearch(user, GIBBERISH);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'rate_limited' } },
  });
});

it('limits each account separately', async () => {
  await postSearch(await createUserWithOneRemainingAttempt(), GIBBERISH);

  const response = await postSearch(await createTestUser(server), GIBBERISH);

  expect(response.status).toBe(200);
});

it('answers the retry of a stored search at the limit', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  await postSearch(user, { id });
  await setUsedCount(server.pool, SEARCH_ATTEMPTS_PER_USER);

  const response = await postSearch(user, { id });

  expect(response.status).toBe(200);
});

it('deletes the attempt count with the account', async () => {
  const user = await createUserWithOneRemainingAttempt();

  await user.api.delete('/v1/me').expect(204);

  const { rows } = await server.pool.query(
    'SELECT key FROM rate_limits WHERE starts_with(key, $1)',
    [SEARCH_ATTEMPTS_PER_USER.name],
  );
  expect(rows).toEqual([]);
});
