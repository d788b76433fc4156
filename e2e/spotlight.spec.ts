import { getText, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { completeGauntlet } from './support/gauntlet';
import { fetchNightlySet } from './support/server';
import { continueAsGuest } from './support/session';
import { playSpotlight } from './support/spotlight';

test.beforeEach(async ({ page }) => {
  await continueAsGuest(page);
  await completeGauntlet(page);
  await tapButton(page, 'Play Spotlight');
});

test('an answer scores 3 if correct, 1 after widening and 0 if wrong', async ({ page }) => {
  const { offeredFilms } = await fetchNightlySet(page);

  await playSpotlight(page, offeredFilms, ['correct', 'correctAfterWidening', 'wrong']);

  await expect(getText(page, '4 / 9')).toBeVisible();
  await expect
    .poll(() => fetchNightlySet(page))
    .toMatchObject({ spotlightRounds: [{ points: 3 }, { points: 1 }, { points: 0 }] });
});

test('a worse game keeps the best score', async ({ page }) => {
  const { offeredFilms } = await fetchNightlySet(page);
  await playSpotlight(page, offeredFilms, ['correct', 'correct', 'wrong']);

  await tapButton(page, 'Play again');
  await playSpotlight(page, offeredFilms, ['wrong', 'wrong', 'wrong']);

  await expect(getText(page, '0 / 9')).toBeVisible();
  await expect(getText(page, 'Best score: 6')).toBeVisible();
});
