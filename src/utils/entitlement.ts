import { DateTime } from 'luxon';

const OFFLINE_GRACE_PERIOD = { days: 3 };

/**
 * A refresh clears `isPro` as soon as the subscription lapses, so the grace period applies
 * only to a phone that could not refresh.
 */
export function isProActive(
  entitlement: { isPro: boolean; expiresAt: string | null },
  now: DateTime,
): boolean {
  const { isPro, expiresAt } = entitlement;
  return (
    isPro &&
    expiresAt !== null &&
    now <= DateTime.fromISO(expiresAt, { zone: 'utc' }).plus(OFFLINE_GRACE_PERIOD)
  );
}
