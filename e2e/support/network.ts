import type { Page } from '@playwright/test';

import { API_URL } from './environment';

export function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  return page.context().setOffline(isOn);
}

/** Unlike airplane mode, this lets the browser reload the bundle that a phone has installed. */
export async function blockApiRequests(page: Page, pathGlob = '/v1/**'): Promise<void> {
  await page.route(`${API_URL}${pathGlob}`, route => route.abort());
}

/** The server handles each request to `path`, but its response does not reach the app. */
export async function dropResponses(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, async route => {
    await route.fetch();
    await route.abort();
  });
}

/** Replaces `window.open`, which `Linking.openURL` calls, so that no link leaves the machine. */
export async function recordOpenedUrls(page: Page): Promise<string[]> {
  const urls: string[] = [];
  await page.exposeFunction('open', (url: string) => urls.push(url));
  return urls;
}
