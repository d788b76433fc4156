import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';

import type { Billing, Plan, Product, StoreEntitlement } from '@/services/types';

import type { SystemUi } from '../overlay/systemUi';
import {
  getCurrentEntitlement,
  loadSubscription,
  saveSubscription,
  TRIAL_DAY_COUNT,
} from './sandboxSubscription';

const PLANS: Plan[] = ['monthly', 'annual'];
const DISPLAY_PRICES: Record<Plan, string> = { monthly: '$2.99', annual: '$19.99' };

async function assertOnline(): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (isConnected === false) throw new Error('Sandbox store is unreachable: the device is offline');
}

async function getProducts(): Promise<Product[]> {
  await assertOnline();
  const trialDayCount = (await loadSubscription()) ? null : TRIAL_DAY_COUNT;
  return PLANS.map(plan => ({ plan, displayPrice: DISPLAY_PRICES[plan], trialDayCount }));
}

async function getEntitlement(): Promise<StoreEntitlement | null> {
  await assertOnline();
  const subscription = await loadSubscription();
  return subscription && getCurrentEntitlement(subscription);
}

async function startSubscription(plan: Plan): Promise<StoreEntitlement> {
  const previousSubscription = await loadSubscription();
  const subscription = {
    // A plan change keeps the subscription's identity, as it does in the stores.
    subscriptionId: previousSubscription?.subscriptionId ?? randomUUID(),
    plan,
    purchasedAt: new Date().toISOString(),
    hasTrial: previousSubscription === null,
  };
  await saveSubscription(subscription);
  return getCurrentEntitlement(subscription);
}

export function createFakeBilling(systemUi: SystemUi): Billing {
  return {
    getProducts,
    getEntitlement,
    restore: getEntitlement,
    async purchase(plan) {
      await assertOnline();
      const outcome = await systemUi.showPrompt({
        title: 'Sandbox store',
        message: `Duskpick Pro, ${plan}, ${DISPLAY_PRICES[plan]}. Nothing is charged.`,
        options: [
          { label: 'Complete purchase', value: 'purchased' },
          { label: 'Decline payment', value: 'failed' },
          { label: 'Cancel purchase', value: 'cancelled' },
        ],
        dismissValue: 'cancelled',
      });
      if (outcome === 'cancelled') return { status: 'cancelled' };
      if (outcome === 'failed') throw new Error(`Sandbox payment for plan "${plan}" was declined`);
      return { status: 'purchased', entitlement: await startSubscription(plan) };
    },
  };
}
