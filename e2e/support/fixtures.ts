import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { START_TIME } from './clock';

interface Fixtures {
  /** Another fresh install, with its own storage and network state. */
  secondPage: Page;
  /** An address that has no account yet. */
  email: string;
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

function recordPageErrors(page: Page): string[] {
  const errorMessages: string[] = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => {
    // Chromium logs every failed request, including those that the app handles.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) {
      errorMessages.push(message.text());
    }
  });
  return errorMessages;
}

/** Runs a test on a fresh install, and fails it if the app throws or logs an error. */
async function runWithApp(page: Page, runTest: (page: Page) => Promise<void>): Promise<void> {
  const errorMessages = recordPageErrors(page);
  await page.clock.install({ time: START_TIME });
  await page.goto('/');
  await runTest(page);
  expect(errorMessages).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  page: ({ page }, runTest) => runWithApp(page, runTest),
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runWithApp(await context.newPage(), runTest);
    await context.close();
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  email: ({}, runTest) => runTest(createEmailAddress()),
});

export { expect };
