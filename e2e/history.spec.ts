import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

import { advanceClock, NEXT_DATE_KEY, START_DATE_KEY } from './support/clock';
import { getHeading, getText, tapButton } from './support/controls';
import { getFilmCard } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet } from './support/gauntlet';
import { blockApiRequests } from './support/network';
import { fetchNightlySet, storeMissedSet } from './support/server';
import { continueAsGuest } from './support/session';
import { playSpotlight } from './support/spotlight';

/** Stores the `nightCount` nights before tonight on the server only. */
async function storeMissedNights(page: Page, nightCount: number): Promise<void> {
  const nightlySet = await fetchNightlySet(page);
  for (let days = 1; days <= nightCount; days++) {
    const dateKey = DateTime.fromISO(START_DATE_KEY).minus({ days }).toFormat('yyyy-MM-dd');
    await storeMissedSet(page, dateKey, nightlySet);
  }
}

test('a decided night shows its theme, winner and Spotlight score', async ({ page }) => {
  const { theme, offeredFilms } = await continueAsGuest(page);
  await completeGauntlet(page);
  await tapButton(page, 'Play Spotlight');
  await playSpotlight(page, offeredFilms, ['correct', 'wrong', 'correct']);
  await tapButton(page, 'Back to your film');
  await tapButton(page, 'Close');

  await tapButton(page, 'History');

  await expect(getHeading(page, 'Friday 8 January')).toBeVisible();
  await expect(getFilmCard(page, offeredFilms[0])).toContainText(theme.title);
  await expect(getText(page, 'Spotlight 6/9')).toBeVisible();
});

test('an unfinished night shows as missed', async ({ page }) => {
  const { theme } = await continueAsGuest(page);
  await advanceClock(page, NEXT_DATE_KEY, '18:00');

  await tapButton(page, 'History');

  await expect(getHeading(page, 'Friday 8 January')).toBeVisible();
  await expect(getText(page, theme.title)).toBeVisible();
  await expect(getText(page, 'Missed')).toBeVisible();
});

test('scrolling loads the nights after the first page of 30', async ({ page }) => {
  await continueAsGuest(page);
  await storeMissedNights(page, 31);

  await tapButton(page, 'History');

  await expect(async () => {
    const lastHeading = page.getByRole('heading').last();
    await lastHeading.scrollIntoViewIfNeeded();
    expect(await lastHeading.textContent()).toBe('Tuesday 8 December');
  }).toPass();
});

test('loaded nights stay readable after a restart without the server', async ({ page }) => {
  await continueAsGuest(page);
  await storeMissedNights(page, 1);
  await tapButton(page, 'History');
  await expect(getHeading(page, 'Thursday 7 January')).toBeVisible();
  await tapButton(page, 'Back');
  await blockApiRequests(page);

  await page.reload();
  await tapButton(page, 'History');

  await expect(getText(page, "You're offline, so some nights may be missing.")).toBeVisible();
  await expect(getHeading(page, 'Thursday 7 January')).toBeVisible();
});
