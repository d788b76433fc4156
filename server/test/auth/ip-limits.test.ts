import { describe, expect, it } from 'vitest';

import { CODES_PER_IP, GUEST_SESSIONS_PER_IP } from '../../src/auth/rate-limits.js';
import { setUsedCount } from '../support/rate-limits.js';
import { setUpTestServer, startTestInstance, type TestServer } from '../support/server.js';

const server = await setUpTestServer();

function createGuest(instance: TestServer, forwardedFor: string) {
  return instance.api
    .post('/v1/guest-sessions')
    .set('X-Forwarded-For', forwardedFor)
    .send({ country: 'US' });
}

describe('without a trusted proxy', () => {
  it('admits 1,000 guests an hour from one carrier address', async () => {
    await createGuest(server, '192.0.2.1');
    await setUsedCount(server.pool, GUEST_SESSIONS_PER_IP, 999);

    const response = await createGuest(server, '192.0.2.1');

    expect(response.status).toBe(200);
  });

  it('ignores a forged X-Forwarded-For', async () => {
    await createGuest(server, '192.0.2.1');
    await setUsedCount(server.pool, GUEST_SESSIONS_PER_IP);

    const response = await createGuest(server, '192.0.2.2');

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  });

  it('limits the codes that one IP address requests for different recipients', async () => {
    await server.api.post('/v1/sign-in-codes').send({ email: 'ann@example.com' });
    await setUsedCount(server.pool, CODES_PER_IP);

    const response = await server.api.post('/v1/sign-in-codes').send({ email: 'bob@example.com' });

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  });
});

describe('behind one trusted proxy', () => {
  it.each([
    ['refuses the same client', '192.0.2.1', '192.0.2.1', 429],
    ['admits another client', '192.0.2.1', '192.0.2.2', 200],
    ['ignores an address that the client prepends', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['refuses the IPv6 form of the same IPv4 address', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['refuses another address in the same IPv6 /64', '2001:db8::1', '2001:db8::2', 429],
    ['admits another IPv6 /64', '2001:db8::1', '2001:db8:0:1::1', 200],
  ])(
    '%s once a client reaches the limit',
    async (_title, limitedAddress, address, expectedStatus) => {
      const instance = await startTestInstance(server, { trustedProxyCount: 1 });
      await createGuest(instance, limitedAddress);
      await setUsedCount(server.pool, GUEST_SESSIONS_PER_IP);

      const response = await createGuest(instance, address);

      expect(response.status).toBe(expectedStatus);
    },
  );
});
