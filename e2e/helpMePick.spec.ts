import type { Page } from '@playwright/test';

import { getButton, getText, openTab, tapButton } from './support/controls';
import { getFilmCards, getFilmTitles, saveFilms } from './support/films';
import { expect, test } from './support/fixtures';
import { getRoundIndicator, pickFilm } from './support/gauntlet';
import { MOOD_QUERY, submitQuery, waitForResults } from './support/moodSearch';
import { setAirplaneMode } from './support/network';
import { fetchNightlySet } from './support/server';
import { continueAsGuest, signIn } from './support/session';

/** Picks the left film three times, and returns the entrants' titles, the winner's first. */
async function playCustomGauntlet(page: Page): Promise<string[]> {
  const entrantTitles: string[] = [];
  await tapButton(page, 'Help me pick');
  for (const round of [1, 2]) {
    await expect(getRoundIndicator(page, round)).toBeVisible();
    await expect(getFilmCards(page)).toHaveCount(2);
    entrantTitles.push(...(await getFilmTitles(page)));
    await pickFilm(page, round, 'left');
  }
  await pickFilm(page, 3, 'left');
  await expect(getText(page, 'Your pick')).toBeVisible();
  return entrantTitles;
}

test("a gauntlet on four saved films ends on the winner's detail in airplane mode", async ({
  page,
}) => {
  const { offeredFilms } = await continueAsGuest(page);
  await setAirplaneMode(page, true);
  await saveFilms(page, offeredFilms);
  await openTab(page, 'Saved');

  const entrantTitles = await playCustomGauntlet(page);

  expect(new Set(entrantTitles)).toEqual(new Set(offeredFilms.map(film => film.title)));
  expect(await page.getByRole('heading').first().textContent()).toBe(entrantTitles[0]);
});

test("a gauntlet on saved films leaves tonight's set pending", async ({ page }) => {
  const { offeredFilms } = await continueAsGuest(page);
  await saveFilms(page, offeredFilms);
  await openTab(page, 'Saved');

  await playCustomGauntlet(page);

  await tapButton(page, 'Back');
  await openTab(page, 'Tonight');
  await expect(getButton(page, 'Start')).toBeVisible();
  expect(await fetchNightlySet(page)).toMatchObject({ state: 'pending' });
});

test('a gauntlet on mood results draws four of them', async ({ page, email }) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');
  await submitQuery(page, MOOD_QUERY);
  const { films } = await waitForResults(page);

  const entrantTitles = await playCustomGauntlet(page);

  expect(films.filter(film => entrantTitles.includes(film.title))).toHaveLength(4);
});
