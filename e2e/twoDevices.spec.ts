import { getButton, getHeading, getText, openTab, tapButton } from './support/controls';
import {
  expectFilms,
  getFilmCard,
  getFilmCards,
  getWatchedCheckbox,
  saveFilms,
} from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, confirmReplay, pickFilm } from './support/gauntlet';
import { swipeLeft } from './support/gestures';
import { setAirplaneMode } from './support/network';
import { fetchNightlySet, fetchSavedFilms } from './support/server';
import {
  confirmAccountDeletion,
  continueAsGuest,
  signIn,
  waitForPendingSet,
} from './support/session';
import { playSpotlight } from './support/spotlight';

test('a second device shows the list that was saved as a guest', async ({
  page,
  secondPage,
  email,
}) => {
  const [firstFilm, secondFilm] = (await continueAsGuest(page)).offeredFilms;
  await saveFilms(page, [firstFilm, secondFilm]);
  await openTab(page, 'Settings');
  await signIn(page, email);

  await signIn(secondPage, email);
  await openTab(secondPage, 'Saved');

  await expectFilms(secondPage, [secondFilm, firstFilm]);
});

test('a second device continues the same night', async ({ page, secondPage, email }) => {
  await signIn(page, email);
  const { offeredFilms } = await waitForPendingSet(page);
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'right');
  await expect.poll(() => fetchNightlySet(page)).toMatchObject({ state: 'inProgress' });

  await signIn(secondPage, email);
  await expectFilms(secondPage, offeredFilms);
  await tapButton(secondPage, 'Continue');
  await pickFilm(secondPage, 2, 'left');
  await pickFilm(secondPage, 3, 'left');

  await expect(getHeading(secondPage, offeredFilms[1].title)).toBeVisible();
});

test('the newer change to a saved film wins, although the older one syncs last', async ({
  page,
  secondPage,
  email,
}) => {
  await signIn(page, email);
  const [film] = (await waitForPendingSet(page)).offeredFilms;
  await saveFilms(page, [film]);
  await expect.poll(() => fetchSavedFilms(page)).toHaveLength(1);
  await openTab(page, 'Saved');
  await setAirplaneMode(page, true);
  await swipeLeft(getFilmCard(page, film));
  await expect(getFilmCards(page)).toHaveCount(0);
  await signIn(secondPage, email);
  await openTab(secondPage, 'Saved');
  await getWatchedCheckbox(secondPage, film).tap();
  await expect.poll(() => fetchSavedFilms(secondPage)).toMatchObject([{ watched: true }]);

  await setAirplaneMode(page, false);

  await expect(getWatchedCheckbox(page, film)).toBeChecked();
});

test('deleting the account signs the other device out at its next launch', async ({
  page,
  secondPage,
  email,
}) => {
  await signIn(page, email);
  await waitForPendingSet(page);
  await signIn(secondPage, email);
  await confirmAccountDeletion(secondPage);
  await expect(getButton(secondPage, 'Continue as guest')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'This account was deleted.')).toBeVisible();
  await expect(getButton(page, 'Continue as guest')).toBeVisible();
});

test("a replay on one device does not interrupt the other's Spotlight game", async ({
  page,
  secondPage,
  email,
}) => {
  await signIn(page, email);
  const { offeredFilms } = await waitForPendingSet(page);
  await completeGauntlet(page);
  await tapButton(page, 'Play Spotlight');
  await expect.poll(() => fetchNightlySet(page)).toMatchObject({ state: 'decided' });
  await signIn(secondPage, email);
  await getFilmCard(secondPage, offeredFilms[0]).tap();
  await confirmReplay(secondPage);
  await expect.poll(() => fetchNightlySet(page)).toMatchObject({ replayCount: 1 });

  await playSpotlight(page, offeredFilms, ['correct', 'correct', 'correct']);
  await tapButton(page, 'Back to your film');

  await expect(getHeading(page, 'Which one tonight?')).toBeVisible();
});
