import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { EPHEMERAL_LOOPBACK_ADDRESS } from '../../dev/loopback-server.js';
import type { ExternalDependencies } from '../../src/dependencies.js';
import { listenOnPort } from '../../src/http/http-server.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mailer.js';
import { setUpTestServer, startTestInstance, TEST_MAIL_FROM } from '../support/server.js';
import { signIn } from '../support/sign-in.js';
import { createTestUser } from '../support/users.js';

const EMAIL = 'ann@example.com';
const server = await setUpTestServer();

async function startLoggedInstance(overrides: Partial<ExternalDependencies> = {}) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  return { instance: await startTestInstance(server, { ...overrides, logger }), logLines };
}

it('logs the request id, the user id, the status and the path without its query string', async () => {
  const { instance, logLines } = await startLoggedInstance();
  const user = await createTestUser(instance);

  const response = await user.api.get('/v1/me?private=text');

  expect(logLines.map((line): unknown => JSON.parse(line))).toEqual([
    expect.objectContaining({
      requestId: response.headers['x-request-id'],
      method: 'GET',
      path: '/v1/me',
      status: 200,
      userId: user.id,
    }),
  ]);
});

it.each(['email', 'token'] as const)('does not log the %s of a sign-in', async field => {
  const { instance, logLines } = await startLoggedInstance();

  const user = await signIn(instance, EMAIL);
  await user.api.get('/v1/me');

  expect(logLines.join()).not.toContain(user[field]);
});

it('logs the message of an unexpected error without its other properties', async () => {
  const error = Object.assign(new Error('store request failed'), { headers: 'secret-token' });
  const { instance, logLines } = await startLoggedInstance({
    receiptVerifier: { verifyReceipt: () => Promise.reject(error) },
  });
  const user = await createTestUser(instance);

  await user.api.put('/v1/entitlement').send({ receipt: 'receipt' }).expect(500);

  expect(logLines.join()).toContain('store request failed');
  expect(logLines.join()).not.toContain('secret-token');
});

it('logs the status of an SMTP rejection without the address that it quotes', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(new Error(`unknown recipient ${address}`));
    },
  });
  const port = await listenOnPort(smtpServer.server, EPHEMERAL_LOOPBACK_ADDRESS);
  onTestFinished(() => {
    smtpServer.close();
  });
  const mailer = createSmtpMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, from: TEST_MAIL_FROM });
  const { instance, logLines } = await startLoggedInstance({ mailer });

  await instance.api.post('/v1/sign-in-codes').send({ email: EMAIL }).expect(503);

  expect(logLines.join()).toMatch(/responseCode\W+550/);
  expect(logLines.join()).not.toContain(EMAIL);
});
