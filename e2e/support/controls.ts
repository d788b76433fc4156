import type { Locator, Page } from '@playwright/test';

type TabName = 'Tonight' | 'Mood Search' | 'Saved' | 'Settings';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

/** Unlike `getByRole`, `getByText` also matches the screens that stay mounted out of focus. */
export function getText(page: Page, text: string | RegExp): Locator {
  const focusedScreenElements = page.locator(':visible:not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(focusedScreenElements);
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: TabName): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}
