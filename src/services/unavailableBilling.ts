import type { Billing } from './types';

/** Billing for a build without a store adapter: Paywall reports subscriptions as unavailable. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: plan => Promise.reject(new Error(`Cannot purchase plan "${plan}": no store adapter`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};
