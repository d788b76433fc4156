import { getHeading, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { completeGauntlet } from './support/gauntlet';
import { continueAsGuest } from './support/session';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a gauntlet ends on Result under Reduce Motion', async ({ page }) => {
  const [winner] = (await continueAsGuest(page)).offeredFilms;

  await completeGauntlet(page);

  await expect(getHeading(page, winner.title)).toBeVisible();
});

test('a bottom sheet accepts a choice under Reduce Motion', async ({ page }) => {
  const [film] = (await continueAsGuest(page)).offeredFilms;

  await tapButton(page, `Options for ${film.title}`);
  await tapButton(page, 'Details');

  await expect(getHeading(page, 'Where to stream')).toBeVisible();
});
