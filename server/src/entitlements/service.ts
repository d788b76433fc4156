import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../users/schemas.js';
import { assertAccount } from '../users/service.js';
import { findLatestSubscription, updateOwnSubscription, upsertSubscription } from './queries.js';
import type { Entitlement, ReceiptUpload } from './schemas.js';

export async function getEntitlement(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  userId: string,
): Promise<Entitlement> {
  const subscription = await findLatestSubscription(pool, userId);
  if (!subscription || new Date(subscription.expiresAt) <= clock.now()) {
    const expiresAt = subscription?.expiresAt ?? null;
    return { userId, isPro: false, plan: 'none', expiresAt, inTrial: false };
  }
  const { plan, expiresAt, inTrial } = subscription;
  return { userId, isPro: true, plan, expiresAt, inTrial };
}

export async function redeemReceipt(
  dependencies: Dependencies,
  user: User,
  { receipt, isRefresh }: ReceiptUpload,
): Promise<Entitlement> {
  assertAccount(user);
  const subscription = await dependencies.receiptVerifier.verifyReceipt(receipt);
  if (!subscription) {
    throw new ApiError('invalid_receipt', 'body.receipt: rejected by the store');
  }
  const storeSubscription = isRefresh ? updateOwnSubscription : upsertSubscription;
  await storeSubscription(dependencies.pool, user.id, subscription);
  return getEntitlement(dependencies, user.id);
}
