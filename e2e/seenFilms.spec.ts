import type { Page } from '@playwright/test';

import type { Film } from '@/api/generated';

import { openTab, tapButton } from './support/controls';
import { expectFilms, getFilmCard } from './support/films';
import { expect, test } from './support/fixtures';
import { pickFilm } from './support/gauntlet';
import { setAirplaneMode } from './support/network';
import {
  fetchNightlySet,
  fetchProviderList,
  fetchSeenFilms,
  fetchUser,
  getSetFilm,
} from './support/server';
import { continueAsGuest } from './support/session';
import { chooseServices } from './support/settings';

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

test('a seen film stays out of a set that is rebuilt for its own service', async ({ page }) => {
  const [seenFilm] = (await continueAsGuest(page)).offeredFilms;
  const { stream, streamProviderIds } = await fetchProviderList(page, seenFilm);
  await markFilmSeen(page, seenFilm);
  await expect.poll(() => fetchSeenFilms(page)).toHaveLength(1);

  await openTab(page, 'Settings');
  await tapButton(page, /^My services, /);
  await chooseServices(page, stream.slice(0, 1));

  await expect
    .poll(() => fetchUser(page))
    .toMatchObject({ subscribedProviderIds: streamProviderIds.slice(0, 1) });
  const { films, updatedAt } = await fetchNightlySet(page);
  expect(updatedAt, 'updatedAt is null after a rebuild').toBeNull();
  expect(films.map(film => film.tmdbId)).not.toContain(seenFilm.tmdbId);
});
