import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTime } from 'luxon';

import type { Plan, StoreEntitlement } from '@/services/types';

export const TRIAL_DAY_COUNT = 7;

const PERIOD_MONTH_COUNTS: Record<Plan, number> = { monthly: 1, annual: 12 };

// Separate from the app's keys: a store subscription outlives sign-out and account deletion.
const STORAGE_KEY = 'dev.sandboxSubscription';

interface SandboxSubscription {
  subscriptionId: string;
  plan: Plan;
  purchasedAt: string;
  hasTrial: boolean;
}

export async function loadSubscription(): Promise<SandboxSubscription | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  // Only saveSubscription writes this key.
  return json === null ? null : (JSON.parse(json) as SandboxSubscription);
}

export async function saveSubscription(subscription: SandboxSubscription): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
}

/** The subscription renews automatically, so the entitlement covers the period that is running. */
export function getCurrentEntitlement(subscription: SandboxSubscription): StoreEntitlement {
  const { subscriptionId, plan, purchasedAt, hasTrial } = subscription;
  const now = DateTime.utc();
  const firstChargeTime = DateTime.fromISO(purchasedAt, { zone: 'utc' }).plus({
    days: hasTrial ? TRIAL_DAY_COUNT : 0,
  });

  let periodEnd = firstChargeTime;
  while (periodEnd <= now) periodEnd = periodEnd.plus({ months: PERIOD_MONTH_COUNTS[plan] });

  const period = {
    plan,
    expiresAt: periodEnd.toJSDate().toISOString(),
    inTrial: hasTrial && now < firstChargeTime,
  };
  return { ...period, receipt: `sandbox:${JSON.stringify({ subscriptionId, ...period })}` };
}
