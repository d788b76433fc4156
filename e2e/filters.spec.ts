import type { Page } from '@playwright/test';

import { getSwitch, openTab, tapButton } from './support/controls';
import { expectFilms } from './support/films';
import { expect, test } from './support/fixtures';
import { pickFilm } from './support/gauntlet';
import { fetchNightlySet, fetchUser } from './support/server';
import { continueAsGuest } from './support/session';

async function limitRuntime(page: Page, minutes: number): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Longest film, /);
  await page.getByRole('radio', { name: `${minutes} minutes` }).tap();
  await expect.poll(() => fetchUser(page)).toMatchObject({ maxRuntimeMinutes: minutes });
}

test('"Longest film" rebuilds tonight\'s set within the limit', async ({ page }) => {
  await continueAsGuest(page);

  await limitRuntime(page, 90);

  await openTab(page, 'Tonight');
  const { offeredFilms } = await fetchNightlySet(page);
  await expectFilms(page, offeredFilms);
  for (const { runtime } of offeredFilms) {
    expect(runtime).toBeLessThanOrEqual(90);
  }
});

test('"Family-friendly only" rebuilds tonight\'s set from G and PG films', async ({ page }) => {
  await continueAsGuest(page);
  await openTab(page, 'Settings');

  await getSwitch(page, 'Family-friendly only').tap();

  await expect.poll(() => fetchUser(page)).toMatchObject({ maxCertification: 'PG' });
  await openTab(page, 'Tonight');
  const { offeredFilms } = await fetchNightlySet(page);
  await expectFilms(page, offeredFilms);
  for (const { certification } of offeredFilms) {
    expect(['G', 'PG']).toContain(certification);
  }
});

test('a filter does not change a set that has a pick', async ({ page }) => {
  const { offeredFilms, filmIds } = await continueAsGuest(page);
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'left');
  await tapButton(page, 'Close');

  await limitRuntime(page, 90);

  await openTab(page, 'Tonight');
  await expectFilms(page, offeredFilms);
  expect(await fetchNightlySet(page)).toMatchObject({ state: 'inProgress', filmIds });
});
