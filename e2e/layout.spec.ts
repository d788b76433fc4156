import type { Page } from '@playwright/test';

import { advanceClock, NEXT_DATE_KEY } from './support/clock';
import { getText, tapButton } from './support/controls';
import { getFilmCards } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, getRoundIndicator, pickFilm, ROUNDS } from './support/gauntlet';
import { continueAsGuest } from './support/session';

const SCREENS = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

/** Returns the largest distance, in pixels, that the page or any view in it can scroll. */
function getMaxScrollDistance(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(element =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    const distances = [document.documentElement, ...scrollViews].flatMap(element => [
      element.scrollHeight - element.clientHeight,
      element.scrollWidth - element.clientWidth,
    ]);
    return Math.max(...distances);
  });
}

for (const { viewport, insets } of SCREENS) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      // On a phone, the status bar and the home bar take part of the height.
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.reload();
      await continueAsGuest(page);
    });

    test('Tonight needs no scrolling', async ({ page }) => {
      await expect(getFilmCards(page).nth(3)).toBeInViewport({ ratio: 1 });
      await expect.poll(() => getMaxScrollDistance(page)).toBe(0);
    });

    test('Tonight needs no scrolling after a missed night', async ({ page }) => {
      await advanceClock(page, NEXT_DATE_KEY, '18:00');

      await expect(getText(page, /^Missed: /)).toBeVisible();
      await expect.poll(() => getMaxScrollDistance(page)).toBe(0);
    });

    test('Tonight needs no scrolling once the set is decided', async ({ page }) => {
      await completeGauntlet(page);
      await tapButton(page, 'Close');

      await expect(page.getByRole('timer')).toBeVisible();
      await expect.poll(() => getMaxScrollDistance(page)).toBe(0);
    });

    test('Gauntlet needs no scrolling in any round', async ({ page }) => {
      await tapButton(page, 'Start');

      for (const round of ROUNDS) {
        await expect(getRoundIndicator(page, round)).toBeVisible();
        await expect.poll(() => getMaxScrollDistance(page)).toBe(0);
        await pickFilm(page, round, 'left');
      }
    });
  });
}
