import { expect, type Page } from '@playwright/test';

import { getSwitch, openTab, tapButton } from './controls';
import { answerPermissionDialog } from './fakeServices';

export async function enableReminder(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getSwitch(page, 'Nightly reminder').tap();
  await answerPermissionDialog(page, 'Allow');
  await expect(getSwitch(page, 'Nightly reminder')).toBeChecked();
}

/** Works on Welcome and in Settings. */
export async function chooseCountry(page: Page, countryName: string): Promise<void> {
  await tapButton(page, /^Country, /);
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(countryName);
  await page.getByRole('radio', { name: countryName, exact: true }).tap();
}

/** Starts on My services, and closes it. */
export async function chooseServices(page: Page, serviceNames: string[]): Promise<void> {
  for (const name of serviceNames) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await tapButton(page, 'Done');
}
