import { expect, type Page } from '@playwright/test';

import { getSwitch, openTab } from './controls';
import { answerPermissionDialog } from './fakeServices';

export async function enableReminder(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getSwitch(page, 'Nightly reminder').tap();
  await answerPermissionDialog(page, 'Allow');
  await expect(getSwitch(page, 'Nightly reminder')).toBeChecked();
}
