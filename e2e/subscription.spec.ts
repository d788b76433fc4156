import { getButton, getText, openTab, tapButton } from './support/controls';
import { answerPurchaseDialog } from './support/fakeServices';
import { createEmailAddress, expect, test } from './support/fixtures';
import { MOOD_QUERY, submitQuery, waitForResults } from './support/moodSearch';
import { blockApiRequests } from './support/network';
import { fetchEntitlement } from './support/server';
import { confirmAccountDeletion, signIn } from './support/session';
import { openPaywall, purchasePlan } from './support/subscription';

test.beforeEach(async ({ page, email }) => {
  await signIn(page, email);
  await openPaywall(page);
});

test("Restore grants the store's subscription to a new account", async ({ page }) => {
  await purchasePlan(page, 'Annual');
  await confirmAccountDeletion(page);
  await signIn(page, createEmailAddress());
  await openPaywall(page);

  await tapButton(page, 'Restore');

  await expect(getText(page, 'Pro · annual')).toBeVisible();
  await expect.poll(() => fetchEntitlement(page)).toMatchObject({ isPro: true, plan: 'annual' });
});

test('Restore reports a store account without a subscription', async ({ page }) => {
  await tapButton(page, 'Restore');

  await expect(getText(page, 'This store account has no subscription to restore.')).toBeVisible();
});

test('a declined payment leaves the account on the free plan', async ({ page }) => {
  await tapButton(page, 'Start free trial');

  await answerPurchaseDialog(page, 'Decline payment');

  await expect(getText(page, /^The purchase didn't go through/)).toBeVisible();
  expect(await fetchEntitlement(page)).toMatchObject({ isPro: false });
});

test('a purchase whose upload failed is sent at the next launch', async ({ page }) => {
  await blockApiRequests(page);
  await purchasePlan(page, 'Monthly');
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/');

  await expect.poll(() => fetchEntitlement(page)).toMatchObject({ isPro: true, plan: 'monthly' });
});

test('an account that lost its subscription to a Restore gets Paywall after its free search', async ({
  page,
  secondPage,
  email,
}) => {
  await purchasePlan(page, 'Monthly');
  await expect.poll(() => fetchEntitlement(page)).toMatchObject({ isPro: true });
  await signIn(secondPage, email);
  await openTab(secondPage, 'Mood Search');
  await expect(getText(secondPage, 'Unlimited')).toBeVisible();
  await tapButton(page, 'Sign out');
  await signIn(page, createEmailAddress());
  await openPaywall(page);
  await tapButton(page, 'Restore');
  await expect.poll(() => fetchEntitlement(page)).toMatchObject({ isPro: true });
  await submitQuery(secondPage, MOOD_QUERY);
  await waitForResults(secondPage);

  await submitQuery(secondPage, 'a tense heist at night');

  await expect(getButton(secondPage, 'Start free trial')).toBeVisible();
  await tapButton(secondPage, 'Close');
  await expect(getText(secondPage, '0 left today')).toBeVisible();
});
