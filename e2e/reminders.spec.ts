import type { Page } from '@playwright/test';

import { advanceClock, getTimestamp, NEXT_DATE_KEY, START_DATE_KEY } from './support/clock';
import { getButton, getSwitch, getText, openTab, tapButton } from './support/controls';
import {
  confirmPickerTime,
  getNotificationBanner,
  getScheduledReminderTimes,
  setReminderPermission,
} from './support/fakeServices';
import { expect, test } from './support/fixtures';
import { completeGauntlet } from './support/gauntlet';
import { fetchUser } from './support/server';
import { continueAsGuest } from './support/session';
import { enableReminder } from './support/settings';

async function getNextReminderTime(page: Page): Promise<string | undefined> {
  return (await getScheduledReminderTimes(page))[0];
}

test.beforeEach(async ({ page }) => {
  await continueAsGuest(page);
  await enableReminder(page);
});

test('the reminder follows the chosen time', async ({ page }) => {
  await tapButton(page, 'Time, 19:00');
  await confirmPickerTime(page, '20:30');

  await expect.poll(() => getNextReminderTime(page)).toBe(getTimestamp(START_DATE_KEY, '20:30'));
});

test('a decided night has no reminder', async ({ page }) => {
  await openTab(page, 'Tonight');
  await completeGauntlet(page);

  await expect.poll(() => getNextReminderTime(page)).toBe(getTimestamp(NEXT_DATE_KEY, '19:00'));
});

test('tapping a reminder opens Tonight', async ({ page }) => {
  await advanceClock(page, START_DATE_KEY, '19:00');

  await getNotificationBanner(page).tap();

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a permission revoked in system settings turns the toggle off', async ({ page }) => {
  await expect.poll(() => fetchUser(page)).toMatchObject({ reminderOn: true });

  await setReminderPermission(page, 'denied');
  await page.reload();

  await openTab(page, 'Settings');
  await expect(getText(page, /allow notifications for Duskpick/)).toBeVisible();
  await expect(getSwitch(page, 'Nightly reminder')).not.toBeChecked();
});
