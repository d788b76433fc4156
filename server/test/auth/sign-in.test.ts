import { countBy, range } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/server.js';
import {
  getWrongCode,
  readLatestCode,
  requestCode,
  signIn,
  submitCode,
} from '../support/sign-in.js';
import { createTestUser } from '../support/users.js';

const EMAIL = 'ann@example.com';
const server = await setUpTestServer();

function submitConcurrently(code: string, requestCount: number) {
  return Promise.all(range(requestCount).map(() => submitCode(server, EMAIL, code)));
}

describe('a correct code', () => {
  it('creates an account for a new address', async () => {
    const user = await signIn(server, EMAIL);

    const response = await user.api.get('/v1/me');
    expect(response.body).toMatchObject({ email: EMAIL, country: 'US' });
  });

  it('returns the existing account of a known address', async () => {
    const account = await createTestUser(server, { country: 'GB' });

    const user = await signIn(server, account.email);

    expect(user).toMatchObject({ id: account.id, country: 'GB' });
  });

  it('ignores the case of the address and surrounding spaces', async () => {
    const account = await signIn(server, EMAIL);
    await server.api.post('/v1/sign-in-codes').send({ email: ' Ann@Example.com' }).expect(204);

    const response = await submitCode(server, EMAIL, readLatestCode(server, EMAIL));

    expect(response.body.user.id).toBe(account.id);
  });

  it('works on the fifth attempt', async () => {
    const code = await requestCode(server, EMAIL);
    await submitConcurrently(getWrongCode(code), 4);

    const response = await submitCode(server, EMAIL, code);

    expect(response.status).toBe(200);
  });

  it('works once', async () => {
    const code = await requestCode(server, EMAIL);
    await submitCode(server, EMAIL, code);

    const response = await submitCode(server, EMAIL, code);

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'expired_code' } } });
  });

  it('works once among concurrent requests', async () => {
    const code = await requestCode(server, EMAIL);

    const responses = await submitConcurrently(code, 5);

    expect(countBy(responses, 'status')).toEqual({ 200: 1, 400: 4 });
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCode(server, EMAIL);
    server.clock.advanceTime({ minutes: 10 });

    const response = await submitCode(server, EMAIL, code);

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'expired_code' } } });
  });

  it('does not work for another address', async () => {
    const code = await requestCode(server, EMAIL);

    const response = await submitCode(server, 'bob@example.com', code);

    expect(response.status).toBe(400);
  });
});

describe('wrong codes', () => {
  it('get a 400, because a 401 would sign the app out', async () => {
    const code = await requestCode(server, EMAIL);

    const response = await submitCode(server, EMAIL, getWrongCode(code));

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_code' } } });
  });

  it('are compared at most five times, however many arrive concurrently', async () => {
    const code = await requestCode(server, EMAIL);

    const responses = await submitConcurrently(getWrongCode(code), 30);

    expect(countBy(responses, 'body.error.code')).toEqual({
      invalid_code: 5,
      too_many_attempts: 25,
    });
  });

  it('invalidate the code after five failures', async () => {
    const code = await requestCode(server, EMAIL);
    await submitConcurrently(getWrongCode(code), 5);

    const response = await submitCode(server, EMAIL, code);

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'too_many_attempts' } } });
  });

  it('do not use up the attempts of the next code', async () => {
    await submitConcurrently(getWrongCode(await requestCode(server, EMAIL)), 5);

    const response = await submitCode(server, EMAIL, await requestCode(server, EMAIL));

    expect(response.status).toBe(200);
  });

  it('block the address after 20 failures in a day, even with a new code', async () => {
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
      await submitConcurrently(getWrongCode(await requestCode(server, EMAIL)), 5);
    }

    const response = await submitCode(server, EMAIL, await requestCode(server, EMAIL));

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'too_many_attempts' } } });
  });
});
