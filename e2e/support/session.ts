import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab, tapButton } from './controls';
import { fetchNightlySet, fetchSignInCode, type ServerSet } from './server';

/** Waits until Tonight offers Start, so that the app, and not the test, has created the set. */
export async function waitForPendingSet(page: Page, dateKey?: string): Promise<ServerSet> {
  await expect(getButton(page, 'Start')).toBeVisible();
  return fetchNightlySet(page, dateKey);
}

export async function continueAsGuest(page: Page): Promise<ServerSet> {
  await tapButton(page, 'Continue as guest');
  return waitForPendingSet(page);
}

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: '6-digit code' });
}

/** Works on any screen that has a sign-in button. */
export async function requestSignInCode(page: Page, email: string): Promise<string> {
  await tapButton(page, /^Sign in/);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, 'Send code');
  // The server responds only after the inbox has accepted the message.
  await expect(getCodeField(page)).toBeVisible();
  return fetchSignInCode(email);
}

export async function signIn(page: Page, email: string): Promise<void> {
  const code = await requestSignInCode(page, email);
  await getCodeField(page).fill(code);
  await expect(getCodeField(page)).toBeHidden();
}

export async function confirmAccountDeletion(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete');
}
