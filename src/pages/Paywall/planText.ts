import type { Plan, Product } from '@/services/types';

export const PLAN_TEXT: Record<Plan, { name: string; period: string; frequency: string }> = {
  annual: { name: 'Annual', period: 'year', frequency: 'yearly' },
  monthly: { name: 'Monthly', period: 'month', frequency: 'monthly' },
};

export function formatBillingSummary({ plan, trialDayCount }: Product): string {
  const { frequency } = PLAN_TEXT[plan];
  return trialDayCount === null
    ? `Billed ${frequency}`
    : `${trialDayCount} days free, then billed ${frequency}`;
}

/** The terms that both stores require beside the purchase button. */
export function formatDisclosure({ plan, displayPrice, trialDayCount }: Product): string {
  const opening = trialDayCount === null ? 'Renews' : `Free for ${trialDayCount} days, then renews`;
  return `${opening} automatically at ${displayPrice} a ${PLAN_TEXT[plan].period}. Cancel any time in your store account. The nightly four stay free.`;
}
