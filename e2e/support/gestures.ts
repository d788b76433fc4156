import type { Locator } from '@playwright/test';

import { pauseClock } from './clock';

const SWIPE_DISTANCE = 150;
const SWIPE_STEP = 10;
const DOUBLE_TAP_INTERVAL_MS = 50;

/** Waits until the element has stopped moving and nothing covers it. */
async function getCenterPoint(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.tap({ trial: true });
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Uses the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function swipeLeft(locator: Locator): Promise<void> {
  const { x, y } = await getCenterPoint(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let offset = SWIPE_STEP; offset <= SWIPE_DISTANCE; offset += SWIPE_STEP) {
    const touchPoints = [{ x: x - offset, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Taps one point twice. The clock is paused, so that a busy machine cannot stretch the interval. */
export async function doubleTap(locator: Locator): Promise<void> {
  const page = locator.page();
  const { x, y } = await getCenterPoint(locator);
  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}
