import type { Page } from '@playwright/test';

import { getText, tapButton } from './support/controls';
import { getFilmCard, getFilmCards } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, getRoundIndicator } from './support/gauntlet';
import { recordOpenedUrls } from './support/network';
import { continueAsGuest } from './support/session';

test("Gauntlet shows each film's runtime and synopsis", async ({ page }) => {
  const { offeredFilms } = await continueAsGuest(page);

  await tapButton(page, 'Start');

  await expect(getRoundIndicator(page, 1)).toBeVisible();
  for (const film of offeredFilms.slice(0, 2)) {
    const minutes = Number(film.runtime);
    await expect(getFilmCard(page, film)).toContainText(
      `${Math.floor(minutes / 60)}h ${minutes % 60}m`,
    );
    await expect(getText(page, film.overview)).toBeVisible();
  }
});

const FILM_SCREENS = [
  { screenName: 'Film detail', openFirstFilm: (page: Page) => getFilmCards(page).first().tap() },
  { screenName: 'Result', openFirstFilm: completeGauntlet },
];

for (const { screenName, openFirstFilm } of FILM_SCREENS) {
  test(`${screenName} shows the age rating and the original language`, async ({ page }) => {
    const [{ certification, originalLanguage }] = (await continueAsGuest(page)).offeredFilms;
    const languageName = new Intl.DisplayNames('en', { type: 'language' }).of(originalLanguage);

    await openFirstFilm(page);

    await expect(getText(page, `Rated ${certification} · ${languageName}`)).toBeVisible();
  });

  test(`${screenName} opens the trailer`, async ({ page }) => {
    const [{ trailerUrl }] = (await continueAsGuest(page)).offeredFilms;
    const openedUrls = await recordOpenedUrls(page);
    await openFirstFilm(page);

    await tapButton(page, 'Trailer');

    await expect.poll(() => openedUrls).toEqual([trailerUrl]);
  });
}
