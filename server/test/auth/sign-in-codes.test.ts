import { range } from 'lodash-es';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { CODES_PER_EMAIL } from '../../src/auth/rate-limits.js';
import { createSmtpMailer } from '../../src/mailer.js';
import { findTablesContaining } from '../support/database.js';
import { setUpTestServer, startTestInstance, TEST_MAIL_FROM } from '../support/server.js';
import { requestCode, submitCode } from '../support/sign-in.js';
import { startTcpProxy } from '../support/tcp-proxy.js';
import { createTestUser } from '../support/users.js';

const EMAIL = 'ann@example.com';
const server = await setUpTestServer();

function postCodeRequest(email: string, instance = server) {
  return instance.api.post('/v1/sign-in-codes').send({ email });
}

function postMaxCodeRequests(instance = server) {
  return Promise.all(range(CODES_PER_EMAIL.maxCount).map(() => postCodeRequest(EMAIL, instance)));
}

describe('requesting a code', () => {
  it('delivers the code in the subject, the text part and the HTML part', async () => {
    const code = await requestCode(server, EMAIL);

    expect(server.inbox.listMessages(EMAIL).at(-1)).toEqual({
      to: EMAIL,
      subject: expect.stringContaining(code),
      text: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });

  it('responds identically for a known and an unknown address', async () => {
    const user = await createTestUser(server);

    const responses = [await postCodeRequest(user.email), await postCodeRequest(EMAIL)];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it.each([
    ['an unverified email address', EMAIL],
    ['the IP address', '127.0.0.1'],
  ])('does not store %s', async (_description, text) => {
    await requestCode(server, EMAIL);

    expect(await findTablesContaining(server.pool, [text])).toEqual([]);
  });

  it('does not store the code', async () => {
    const code = await requestCode(server, EMAIL);

    const { rows } = await server.pool.query('SELECT * FROM sign_in_codes');
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  it.each([
    'ann',
    'ann@example.com, bob@example.com',
    'ann@example.com\r\nBcc: bob@example.com',
    '"ann\r\n bob"@example.com',
    'Ann <ann@example.com>',
    'ann\ud800@example.com',
  ])('rejects the address %j', async email => {
    const response = await postCodeRequest(email);

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: 'body.email: expected an email address',
    });
  });

  it('refuses the sixth code for an address within an hour', async () => {
    await postMaxCodeRequests();

    const response = await postCodeRequest(EMAIL);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { error: { code: 'rate_limited' } },
    });
  });

  it('sends codes again after an hour', async () => {
    await postMaxCodeRequests();
    // The rate limiter reads the system time, not the injected clock.
    vi.setSystemTime(Date.now() + CODES_PER_EMAIL.windowSeconds * 1000);
    onTestFinished(() => void vi.useRealTimers());

    const response = await postCodeRequest(EMAIL);

    expect(response.status).toBe(204);
  });
});

describe('during an SMTP outage', () => {
  async function startSmtpOutage() {
    const proxy = await startTcpProxy(server.inbox.smtpUrl);
    const mailer = createSmtpMailer({ smtpUrl: proxy.url, from: TEST_MAIL_FROM });
    proxy.startOutage();
    return { instance: await startTestInstance(server, { mailer }), endOutage: proxy.endOutage };
  }

  it('responds with mail_unavailable', async () => {
    const { instance } = await startSmtpOutage();

    const response = await postCodeRequest(EMAIL, instance);

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'mail_unavailable' } } });
  });

  it('does not count failed requests toward the limit', async () => {
    const { instance, endOutage } = await startSmtpOutage();
    await postMaxCodeRequests(instance);
    endOutage();

    const responses = await postMaxCodeRequests(instance);

    expect(responses.map(response => response.status)).toEqual([204, 204, 204, 204, 204]);
  });

  it('keeps the previous code valid', async () => {
    const code = await requestCode(server, EMAIL);
    const { instance } = await startSmtpOutage();
    await postCodeRequest(EMAIL, instance).expect(503);

    const response = await submitCode(server, EMAIL, code);

    expect(response.status).toBe(200);
  });
});
