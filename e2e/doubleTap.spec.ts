import { getButton, getHeading, openTab, tapButton } from './support/controls';
import { expectFilms, getFilmCard } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet, getRoundIndicator, pickFilm } from './support/gauntlet';
import { doubleTap } from './support/gestures';
import { MOOD_QUERY, submitQuery, waitForResults } from './support/moodSearch';
import { continueAsGuest, signIn } from './support/session';

test('a double tap on a film decides one round', async ({ page }) => {
  const [firstFilm, , , fourthFilm] = (await continueAsGuest(page)).offeredFilms;
  await tapButton(page, 'Start');
  await expect(getRoundIndicator(page, 1)).toBeVisible();

  await doubleTap(getFilmCard(page, firstFilm));

  await pickFilm(page, 2, 'right');
  await expectFilms(page, [firstFilm, fourthFilm]);
});

test('a double tap on "Replay" does not decide round 1', async ({ page }) => {
  const [firstFilm, , thirdFilm] = (await continueAsGuest(page)).offeredFilms;
  await completeGauntlet(page);
  await tapButton(page, 'Replay tonight');

  await doubleTap(getButton(page, 'Replay'));

  await pickFilm(page, 1, 'left');
  await pickFilm(page, 2, 'left');
  await expectFilms(page, [firstFilm, thirdFilm]);
});

test('a double tap on "Play Spotlight" does not answer the first round', async ({ page }) => {
  await continueAsGuest(page);
  await completeGauntlet(page);

  await doubleTap(getButton(page, 'Play Spotlight'));

  await expect(getHeading(page, 'Whose poster is this?')).toBeVisible();
});

test('a double tap on "Next poster" does not widen the next crop', async ({ page }) => {
  const [film] = (await continueAsGuest(page)).offeredFilms;
  await completeGauntlet(page);
  await tapButton(page, 'Play Spotlight');
  await tapButton(page, film.title);

  await doubleTap(getButton(page, 'Next poster'));

  await expect(getButton(page, /^Widen /)).toBeEnabled();
});

test('Undo puts the film back after a double tap on "Seen it"', async ({ page }) => {
  const { offeredFilms } = await continueAsGuest(page);
  await tapButton(page, `Options for ${offeredFilms[0].title}`);
  await doubleTap(getButton(page, 'Seen it'));

  await tapButton(page, 'Undo');

  await expectFilms(page, offeredFilms);
});

test("a second tap on Search keeps the free search's results on screen", async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');
  await submitQuery(page, MOOD_QUERY);
  const { films } = await waitForResults(page);

  await tapButton(page, 'Search');

  await expectFilms(page, films);
});
