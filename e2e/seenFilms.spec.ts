import type { Page } from '@playwright/test';

import type { Film } from '@/api/generated';

import { tapButton } from './support/controls';
import { expectFilms, getFilmCard } from './support/films';
import { expect, test } from './support/fixtures';
import { pickFilm } from './support/gauntlet';
import { setAirplaneMode } from './support/network';
import { fetchNightlySet, fetchSeenFilms, getSetFilm } from './support/server';
import { continueAsGuest } from './support/session';

async function markFilmSeen(page: Page, { title }: Film): Promise<void> {
  await tapButton(page, `Options for ${title}`);
  await tapButton(page, 'Seen it');
}

test('"Seen it" replaces the film with an alternate in airplane mode', async ({ page }) => {
  const nightlySet = await continueAsGuest(page);
  const [seenFilm, ...otherFilms] = nightlySet.offeredFilms;
  const alternateFilm = getSetFilm(nightlySet, nightlySet.alternateFilmIds[0]);
  await setAirplaneMode(page, true);

  await markFilmSeen(page, seenFilm);

  await expectFilms(page, [alternateFilm, ...otherFilms]);
});

test('a replacement made in airplane mode syncs on reconnection', async ({ page }) => {
  const { offeredFilms, filmIds, alternateFilmIds } = await continueAsGuest(page);
  await setAirplaneMode(page, true);
  await markFilmSeen(page, offeredFilms[0]);

  await setAirplaneMode(page, false);

  await expect.poll(() => fetchSeenFilms(page)).toMatchObject([{ filmId: filmIds[0] }]);
  await expect
    .poll(() => fetchNightlySet(page))
    .toMatchObject({ filmIds: [alternateFilmIds[0], ...filmIds.slice(1)] });
});

test('Undo puts the replaced film back', async ({ page }) => {
  const { offeredFilms } = await continueAsGuest(page);
  await markFilmSeen(page, offeredFilms[0]);
  await expect(getFilmCard(page, offeredFilms[0])).toBeHidden();

  await tapButton(page, 'Undo');

  await expectFilms(page, offeredFilms);
});

test('"Seen it" only records the film after the first pick', async ({ page }) => {
  const { offeredFilms, filmIds } = await continueAsGuest(page);
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'left');
  await tapButton(page, 'Close');

  await markFilmSeen(page, offeredFilms[3]);

  await expect.poll(() => fetchSeenFilms(page)).toMatchObject([{ filmId: filmIds[3] }]);
  await expectFilms(page, offeredFilms);
});
