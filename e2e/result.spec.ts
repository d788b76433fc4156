import { getButton, getHeading, tapButton } from './support/controls';
import { getSharedMessage } from './support/fakeServices';
import { getProviderLinks } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, confirmReplay, pickEveryRound } from './support/gauntlet';
import { recordOpenedUrls } from './support/network';
import { fetchNightlySet, fetchProviderList } from './support/server';
import { continueAsGuest } from './support/session';

test.beforeEach(async ({ page }) => {
  await continueAsGuest(page);
  await completeGauntlet(page);
});

test("Share sends the winner's title, year and film page link", async ({ page }) => {
  const [{ title, year, tmdbId }] = (await fetchNightlySet(page)).offeredFilms;

  await tapButton(page, 'Share');

  await expect(getSharedMessage(page)).toHaveText(
    `${title} (${year})\nhttps://www.themoviedb.org/movie/${tmdbId}`,
  );
});

test("a provider opens the winner's watch page", async ({ page }) => {
  const [winner] = (await fetchNightlySet(page)).offeredFilms;
  const { link } = await fetchProviderList(page, winner);
  const openedUrls = await recordOpenedUrls(page);

  await getProviderLinks(page, 'Stream').first().tap();

  await expect.poll(() => openedUrls).toEqual([link]);
});

test('Replay replaces the winner on the device and on the server', async ({ page }) => {
  const [, secondFilm, , fourthFilm] = (await fetchNightlySet(page)).offeredFilms;

  await confirmReplay(page);
  await pickEveryRound(page, 'right');

  await expect(getHeading(page, fourthFilm.title)).toBeVisible();
  await expect
    .poll(() => fetchNightlySet(page))
    .toMatchObject({
      replayCount: 1,
      matchups: [secondFilm, fourthFilm, fourthFilm].map(film => ({ chosenFilmId: film.tmdbId })),
    });
});

test('Replay is offered only once a night', async ({ page }) => {
  await confirmReplay(page);
  await pickEveryRound(page, 'right');

  await expect(getButton(page, 'Play Spotlight')).toBeVisible();
  await expect(getButton(page, 'Replay tonight')).toBeHidden();
});
