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

/** Skips the screens that stay mounted behind the focused one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: TabName): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}
