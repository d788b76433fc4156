import type { Response } from 'supertest';

import type { TestServer } from './server.js';
import { createApiClient, type TestUser } from './users.js';

/** Requests a code and reads it from the delivered mail. */
export async function requestCode(server: TestServer, email: string): Promise<string> {
  await server.api.post('/v1/sign-in-codes').send({ email }).expect(204);
  return readLatestCode(server, email);
}

export function readLatestCode(server: TestServer, email: string): string {
  const code = server.inbox.listMessages(email).at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`no code was delivered to ${email}`);
  }
  return code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export function submitCode(
  server: TestServer,
  email: string,
  code: string,
  guestToken?: string,
): Promise<Response> {
  const api = guestToken ? createApiClient(server, guestToken) : server.api;
  return api.post('/v1/sessions').send({ email, code, country: 'US' });
}

export async function signIn(
  server: TestServer,
  email: string,
  guestToken?: string,
): Promise<TestUser> {
  const { status, body } = await submitCode(
    server,
    email,
    await requestCode(server, email),
    guestToken,
  );
  if (status !== 200) {
    throw new Error(`signing in as ${email} failed with status ${status}`);
  }
  const user: TestUser = {
    ...body.user,
    token: body.token,
    api: createApiClient(server, body.token),
  };
  return user;
}
