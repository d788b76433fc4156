import { expect, type Page } from '@playwright/test';

import { getHeading, openTab, tapButton } from './controls';
import { answerPurchaseDialog } from './fakeServices';

export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Get Pro/);
}

/** Starts on Paywall, and waits until it has closed. */
export async function purchasePlan(page: Page, planName: 'Monthly' | 'Annual'): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${planName}, `) }).tap();
  await tapButton(page, 'Start free trial');
  await answerPurchaseDialog(page, 'Complete purchase');
  await expect(getHeading(page, 'Duskpick Pro')).toBeHidden();
}
