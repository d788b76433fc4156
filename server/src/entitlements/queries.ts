import { executeStatement, queryOptionalRow, type Database } from '../db/query.js';
import type { Subscription } from './receipt-verifier.js';

export function findLatestSubscription(
  db: Database,
  userId: string,
): Promise<Subscription | undefined> {
  return queryOptionalRow<Subscription>(
    db,
    `SELECT subscription_id AS "subscriptionId", plan, expires_at AS "expiresAt",
            in_trial AS "inTrial"
     FROM entitlements
     WHERE user_id = $1
     ORDER BY expires_at DESC
     LIMIT 1`,
    [userId],
  );
}

/** A subscription belongs to one account at a time, so this takes it from any previous owner. */
export async function upsertSubscription(
  db: Database,
  userId: string,
  { subscriptionId, plan, expiresAt, inTrial }: Subscription,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO entitlements (subscription_id, user_id, plan, expires_at, in_trial)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (subscription_id) DO UPDATE
     SET user_id = $2, plan = $3, expires_at = $4, in_trial = $5`,
    [subscriptionId, userId, plan, expiresAt, inTrial],
  );
}

export async function updateOwnSubscription(
  db: Database,
  userId: string,
  { subscriptionId, plan, expiresAt, inTrial }: Subscription,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE entitlements SET plan = $3, expires_at = $4, in_trial = $5
     WHERE subscription_id = $1 AND user_id = $2`,
    [subscriptionId, userId, plan, expiresAt, inTrial],
  );
}
