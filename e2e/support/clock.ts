import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

export const TIME_ZONE = 'America/New_York';

/** The time at which server/dev/e2e.ts starts its clock: 18:00 in `TIME_ZONE`. */
export const START_TIME = '2027-01-08T23:00:00Z';
export const START_DATE_KEY = '2027-01-08';
export const NEXT_DATE_KEY = '2027-01-09';

// `pauseAt` rejects a time that has passed when the call reaches the browser.
const PAUSE_MARGIN_MS = 60_000;

function getDeviceTimeMs(page: Page): Promise<number> {
  return page.evaluate(() => Date.now());
}

/** Converts the local `time` (HH:MM) on `date` to a UTC ISO timestamp. */
export function getTimestamp(date: string, time: string): string {
  return DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE }).toJSDate().toISOString();
}

/** Moves the device's clock forward to the local `time` on `date`, and fires the due timers. */
export async function advanceClock(page: Page, date: string, time: string): Promise<void> {
  const currentTimeMs = await getDeviceTimeMs(page);
  await page.clock.fastForward(Date.parse(getTimestamp(date, time)) - currentTimeMs);
}

export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await getDeviceTimeMs(page)) + PAUSE_MARGIN_MS);
}
