import { expect, it } from 'vitest';

import { createFakeReceipt } from '../../dev/fake-receipt-verifier.js';
import type { Subscription } from '../../src/entitlements/receipt-verifier.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, createTestUser, type TestUser } from '../support/users.js';

const EXPIRES_AT = '2027-02-08T23:00:00.000Z';
const server = await setUpTestServer();

function uploadReceipt(user: TestUser, overrides: Partial<Subscription> = {}, options = {}) {
  const receipt = createFakeReceipt({
    subscriptionId: 'subscription-1',
    plan: 'monthly',
    expiresAt: EXPIRES_AT,
    inTrial: true,
    ...overrides,
  });
  return user.api.put('/v1/entitlement').send({ receipt, ...options });
}

it('reports the free plan for a new user', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/v1/entitlement');

  expect(response.body).toEqual({
    userId: user.id,
    isPro: false,
    plan: 'none',
    expiresAt: null,
    inTrial: false,
  });
});

it('grants Pro for a verified receipt', async () => {
  const user = await createTestUser(server);

  const response = await uploadReceipt(user);

  expect(response.body).toEqual({
    userId: user.id,
    isPro: true,
    plan: 'monthly',
    expiresAt: EXPIRES_AT,
    inTrial: true,
  });
});

it('refuses a receipt that the verifier rejects, whatever the client claims', async () => {
  const user = await createTestUser(server);

  const response = await user.api.put('/v1/entitlement').send({ receipt: 'unknown', isPro: true });

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_receipt' } } });
});

it('requires an account to redeem a receipt', async () => {
  const response = await uploadReceipt(await createTestGuest(server));

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_required' } } });
});

it('ends Pro at expiresAt', async () => {
  const user = await createTestUser(server);
  await uploadReceipt(user);
  server.clock.setTime(EXPIRES_AT);

  const response = await user.api.get('/v1/entitlement');

  expect(response.body).toMatchObject({ isPro: false, plan: 'none', expiresAt: EXPIRES_AT });
});

it('updates a subscription from its renewal receipt', async () => {
  const user = await createTestUser(server);
  await uploadReceipt(user);
  const renewal = {
    plan: 'annual',
    expiresAt: '2028-02-08T23:00:00.000Z',
    inTrial: false,
  } as const;

  const response = await uploadReceipt(user, renewal);

  expect(response.body).toMatchObject(renewal);
});

it('keeps Pro when another, lapsed subscription is restored', async () => {
  const user = await createTestUser(server);
  await uploadReceipt(user);

  const response = await uploadReceipt(user, {
    subscriptionId: 'subscription-2',
    expiresAt: '2026-01-01T00:00:00.000Z',
  });

  expect(response.body).toMatchObject({ isPro: true, expiresAt: EXPIRES_AT });
});

it('moves a subscription to the account that restores it', async () => {
  const previousOwner = await createTestUser(server);
  await uploadReceipt(previousOwner);

  const newOwnerResponse = await uploadReceipt(await createTestUser(server));

  const previousOwnerResponse = await previousOwner.api.get('/v1/entitlement');
  expect(newOwnerResponse.body.isPro).toBe(true);
  expect(previousOwnerResponse.body).toMatchObject({ isPro: false, expiresAt: null });
});

it("refreshes the account's own subscription", async () => {
  const user = await createTestUser(server);
  await uploadReceipt(user);

  const response = await uploadReceipt(user, { inTrial: false }, { isRefresh: true });

  expect(response.body).toMatchObject({ isPro: true, inTrial: false });
});

it("does not move another account's subscription on a refresh", async () => {
  const owner = await createTestUser(server);
  await uploadReceipt(owner);

  const response = await uploadReceipt(await createTestUser(server), {}, { isRefresh: true });

  expect(response.body.isPro).toBe(false);
});
