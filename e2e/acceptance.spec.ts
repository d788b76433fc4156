import { advanceClock, NEXT_DATE_KEY, START_DATE_KEY } from './support/clock';
import { getButton, getHeading, getSwitch, getText, openTab, tapButton } from './support/controls';
import { answerPermissionDialog, getNotificationBanner } from './support/fakeServices';
import {
  expectFilms,
  getFilmCard,
  getFilmCards,
  getProviderLinks,
  saveFilms,
} from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, pickFilm } from './support/gauntlet';
import { swipeLeft } from './support/gestures';
import { getQueryField, submitQuery, waitForResults } from './support/moodSearch';
import { setAirplaneMode } from './support/network';
import {
  fetchEntitlement,
  fetchNightlySet,
  fetchProviderList,
  fetchSavedFilms,
} from './support/server';
import {
  confirmAccountDeletion,
  continueAsGuest,
  signIn,
  waitForPendingSet,
} from './support/session';
import { chooseCountry, enableReminder } from './support/settings';
import { playSpotlight } from './support/spotlight';
import { openPaywall, purchasePlan } from './support/subscription';

const NO_PROVIDERS_MESSAGE = 'Not streaming in your country right now.';

test('acceptance 1: a new guest at 18:00 sees a theme and four distinct films', async ({
  page,
}) => {
  const { theme, offeredFilms, filmIds } = await continueAsGuest(page);

  await expect(getHeading(page, theme.title)).toBeVisible();
  await expect(getText(page, theme.blurb)).toBeVisible();
  await expectFilms(page, offeredFilms);
  expect(new Set(filmIds).size).toBe(4);
});

test('acceptance 2: three left picks decide the set for the round-3 left film', async ({
  page,
}) => {
  const [firstFilm, , thirdFilm] = (await continueAsGuest(page)).offeredFilms;

  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'left');
  await pickFilm(page, 2, 'left');
  await expectFilms(page, [firstFilm, thirdFilm]);
  await pickFilm(page, 3, 'left');

  await expect(getHeading(page, firstFilm.title)).toBeVisible();
  await expect
    .poll(() => fetchNightlySet(page))
    .toMatchObject({
      state: 'decided',
      matchups: [firstFilm, thirdFilm, firstFilm].map(film => ({ chosenFilmId: film.tmdbId })),
    });
});

test('acceptance 3: the result stays until 17:00, when a new theme arrives', async ({ page }) => {
  const { theme, offeredFilms } = await continueAsGuest(page);
  await completeGauntlet(page);

  await advanceClock(page, NEXT_DATE_KEY, '16:00');
  await page.reload();

  await expect(getText(page, `Last night · ${theme.title}`)).toBeVisible();
  await expectFilms(page, [offeredFilms[0]]);
  await expect(page.getByRole('timer')).toContainText(/00:59:\d\d/);

  await advanceClock(page, NEXT_DATE_KEY, '17:01');

  const nextSet = await waitForPendingSet(page, NEXT_DATE_KEY);
  await expect(getHeading(page, nextSet.theme.title)).toBeVisible();
  await expectFilms(page, nextSet.offeredFilms);
  expect(nextSet.theme.title).not.toBe(theme.title);
});

test('acceptance 4: Result groups the US providers into stream, rent and buy', async ({ page }) => {
  await chooseCountry(page, 'United States');
  const [winner] = (await continueAsGuest(page)).offeredFilms;

  await completeGauntlet(page);

  const { stream, rent, buy } = await fetchProviderList(page, winner);
  expect([stream, rent, buy]).not.toContainEqual([]);
  await expect(getProviderLinks(page, 'Stream')).toHaveText(stream);
  await expect(getProviderLinks(page, 'Rent')).toHaveText(rent);
  await expect(getProviderLinks(page, 'Buy')).toHaveText(buy);
});

test('acceptance 4: a country without providers, chosen on Welcome, shows the empty message', async ({
  page,
}) => {
  await chooseCountry(page, 'New Zealand');
  await continueAsGuest(page);

  await completeGauntlet(page);

  await expect(getText(page, NO_PROVIDERS_MESSAGE)).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('acceptance 4: switching in Settings to a country without providers shows the empty message', async ({
  page,
}) => {
  const [winner] = (await continueAsGuest(page)).offeredFilms;
  await completeGauntlet(page);
  await expect(getProviderLinks(page, 'Stream').first()).toBeVisible();
  await tapButton(page, 'Close');

  await openTab(page, 'Settings');
  await chooseCountry(page, 'New Zealand');
  await openTab(page, 'Tonight');
  await getFilmCard(page, winner).tap();

  await expect(getText(page, NO_PROVIDERS_MESSAGE)).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('acceptance 5: a swipe deletes the saved winner, and Undo restores it', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  const [winner] = (await waitForPendingSet(page)).offeredFilms;
  await completeGauntlet(page);

  await tapButton(page, 'Save');
  await tapButton(page, 'Close');
  await openTab(page, 'Saved');
  await expectFilms(page, [winner]);

  await swipeLeft(getFilmCard(page, winner));
  await expect(getFilmCards(page)).toHaveCount(0);

  await tapButton(page, 'Undo');
  await expectFilms(page, [winner]);
  await expect
    .poll(() => fetchSavedFilms(page))
    .toMatchObject([{ filmId: winner.tmdbId, source: 'winner' }]);
});

test('acceptance 6: three correct Spotlight answers without widening score 9', async ({ page }) => {
  const { offeredFilms } = await continueAsGuest(page);
  await completeGauntlet(page);

  await tapButton(page, 'Play Spotlight');
  await playSpotlight(page, offeredFilms, ['correct', 'correct', 'correct']);

  await expect(getText(page, '9 / 9')).toBeVisible();
  await expect
    .poll(() => fetchNightlySet(page))
    .toMatchObject({ spotlightRounds: [{ points: 3 }, { points: 3 }, { points: 3 }] });
});

test('acceptance 7: the free search lists films with reasons, and a second opens Paywall', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');
  await expect(getText(page, '1 left today')).toBeVisible();

  await submitQuery(page, 'slow, melancholic, snowy');

  const { films, reasons } = await waitForResults(page);
  expect(films.length).toBeLessThanOrEqual(10);
  expect(reasons).toEqual(films.map(() => expect.stringMatching(/\w/)));
  await expectFilms(page, films);
  await expect(getFilmCards(page)).toContainText(reasons);

  await tapButton(page, 'Get Pro to search again');

  await expect(getHeading(page, 'Duskpick Pro')).toBeVisible();
});

test('acceptance 8: a 5-character query keeps Search disabled and shows a hint', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');

  await getQueryField(page).fill('snowy');

  await expect(getText(page, 'Use at least 10 characters')).toBeVisible();
  await expect(getButton(page, 'Search')).toBeDisabled();
});

test('acceptance 9: a monthly purchase shows Pro and unlimited searches', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await openPaywall(page);

  await purchasePlan(page, 'Monthly');

  await expect(getText(page, 'Pro · monthly')).toBeVisible();
  await openTab(page, 'Mood Search');
  await expect(getText(page, 'Unlimited')).toBeVisible();
  await expect.poll(() => fetchEntitlement(page)).toMatchObject({ isPro: true, plan: 'monthly' });
});

test('acceptance 10: a gauntlet finished in airplane mode syncs on reconnection', async ({
  page,
}) => {
  const [winner] = (await continueAsGuest(page)).offeredFilms;
  await setAirplaneMode(page, true);

  await completeGauntlet(page);

  await expect(getHeading(page, winner.title)).toBeVisible();
  expect(await fetchNightlySet(page)).toMatchObject({ state: 'pending' });

  await setAirplaneMode(page, false);

  await expect.poll(() => fetchNightlySet(page)).toMatchObject({ state: 'decided' });
});

test('acceptance 11: a reminder arrives at 19:00 while the set is pending', async ({ page }) => {
  await continueAsGuest(page);
  await enableReminder(page);
  await advanceClock(page, START_DATE_KEY, '18:58');
  await expect(getNotificationBanner(page)).toBeHidden();

  await advanceClock(page, START_DATE_KEY, '19:00');

  await expect(getNotificationBanner(page)).toContainText("Tonight's four are ready");
});

test('acceptance 11: a denied permission turns the toggle off with an explanation', async ({
  page,
}) => {
  await continueAsGuest(page);
  await openTab(page, 'Settings');

  await getSwitch(page, 'Nightly reminder').tap();
  await answerPermissionDialog(page, "Don't allow");

  await expect(getText(page, /allow notifications for Duskpick/)).toBeVisible();
  await expect(getSwitch(page, 'Nightly reminder')).not.toBeChecked();
});

test('acceptance 12: deleting the account returns to Welcome and empties Saved', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  const [film] = (await waitForPendingSet(page)).offeredFilms;
  await saveFilms(page, [film]);
  await expect.poll(() => fetchSavedFilms(page)).toHaveLength(1);

  await confirmAccountDeletion(page);

  await expect(getButton(page, 'Continue as guest')).toBeVisible();
  await signIn(page, email);
  await openTab(page, 'Saved');
  await expect(getText(page, 'Films you save appear here.')).toBeVisible();
  expect(await fetchSavedFilms(page)).toEqual([]);
});
