// Drives the fakes and browser services in dev/.
import type { Locator, Page } from '@playwright/test';

import type { ReminderPermission } from '@/services/types';

import { STORAGE_KEYS } from '../../dev/browser/storageKeys';

async function pressSystemDialogButton(page: Page, name: string): Promise<void> {
  await page.getByTestId('system-dialog').getByRole('button', { name, exact: true }).click();
}

export function answerPurchaseDialog(
  page: Page,
  answer: 'Complete purchase' | 'Decline payment' | 'Cancel purchase',
): Promise<void> {
  return pressSystemDialogButton(page, answer);
}

export function answerPermissionDialog(page: Page, answer: 'Allow' | "Don't allow"): Promise<void> {
  return pressSystemDialogButton(page, answer);
}

/** Equivalent to changing the permission in system settings. */
export function setReminderPermission(page: Page, permission: ReminderPermission): Promise<void> {
  return page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: STORAGE_KEYS.reminderPermission,
    value: permission,
  });
}

/** Returns the most recent schedule as UTC ISO timestamps. */
export function getScheduledReminderTimes(page: Page): Promise<string[]> {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '[]'),
    STORAGE_KEYS.reminderTimes,
  );
}

export function getNotificationBanner(page: Page): Locator {
  return page.getByTestId('notification-banner');
}

export function getSharedMessage(page: Page): Locator {
  return page.getByTestId('system-dialog-message');
}

/** Enters `time` (HH:MM) in the open time picker and confirms it. */
export async function confirmPickerTime(page: Page, time: string): Promise<void> {
  await page.getByLabel('Hour and minute').fill(time);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}
