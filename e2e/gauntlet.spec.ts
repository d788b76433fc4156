import { advanceClock, NEXT_DATE_KEY } from './support/clock';
import { getButton, getText, tapButton } from './support/controls';
import { expectFilms } from './support/films';
import { expect, test } from './support/fixtures';
import { getRoundIndicator, pickFilm } from './support/gauntlet';
import { blockApiRequests } from './support/network';
import { continueAsGuest } from './support/session';

test('a killed app resumes in the same round without the server', async ({ page }) => {
  const [, secondFilm, thirdFilm] = (await continueAsGuest(page)).offeredFilms;
  await blockApiRequests(page);
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'right');
  await pickFilm(page, 2, 'left');
  await expect(getRoundIndicator(page, 3)).toBeVisible();

  await page.reload();
  await tapButton(page, 'Continue');

  await expect(getRoundIndicator(page, 3)).toBeVisible();
  await expectFilms(page, [secondFilm, thirdFilm]);
});

test('undoing a pick returns to the previous matchup', async ({ page }) => {
  const [firstFilm, secondFilm] = (await continueAsGuest(page)).offeredFilms;
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'left');
  await expect(getRoundIndicator(page, 2)).toBeVisible();

  await tapButton(page, 'Undo last pick');

  await expect(getRoundIndicator(page, 1)).toBeVisible();
  await expectFilms(page, [firstFilm, secondFilm]);
});

test('a gauntlet that is open at 17:00 closes as missed', async ({ page }) => {
  const { theme } = await continueAsGuest(page);
  await tapButton(page, 'Start');
  await pickFilm(page, 1, 'left');

  await advanceClock(page, NEXT_DATE_KEY, '17:00');

  await expect(getText(page, `Missed: “${theme.title}” closed at 17:00.`)).toBeVisible();
  await expect(getButton(page, 'Start')).toBeVisible();
});
