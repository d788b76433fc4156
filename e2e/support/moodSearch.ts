import assert from 'node:assert/strict';

import { expect, type Locator, type Page } from '@playwright/test';

import type { MoodSearch } from '@/api/generated';

import { tapButton } from './controls';
import { getFilmCards } from './films';
import { fetchMoodSearches } from './server';

export const MOOD_QUERY = 'slow, melancholic, snowy';

export function getQueryField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Describe a mood' });
}

export async function submitQuery(page: Page, query: string): Promise<void> {
  await getQueryField(page).fill(query);
  await tapButton(page, 'Search');
}

/** Waits until results are on screen, and returns the server's record of the newest search. */
export async function waitForResults(page: Page): Promise<MoodSearch> {
  await expect(getFilmCards(page).first()).toBeVisible();
  const [search] = (await fetchMoodSearches(page)).searches;
  assert(search, 'GET /mood-searches returned no searches');
  return search;
}
