import { advanceClock, NEXT_DATE_KEY } from './support/clock';
import { getButton, getText, tapButton } from './support/controls';
import { expectFilms, getFilmCard, getFilmCards, getProviderLinks } from './support/films';
import { expect, test } from './support/fixtures';
import { blockApiRequests, setAirplaneMode } from './support/network';
import { continueAsGuest } from './support/session';
import { openPaywall } from './support/subscription';

test("Tonight shows last night's four, read-only, when the new set cannot load", async ({
  page,
}) => {
  const { offeredFilms } = await continueAsGuest(page);
  await setAirplaneMode(page, true);

  await advanceClock(page, NEXT_DATE_KEY, '18:00');

  await expect(getText(page, "You're offline. Here are your last four.")).toBeVisible();
  await expectFilms(page, offeredFilms);
  await expect(getButton(page, 'Start')).toBeHidden();
});

test('a first launch in airplane mode loads its set on reconnection', async ({ page }) => {
  await expect(getButton(page, 'Continue as guest')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Continue as guest');
  await expect(getText(page, "You're offline")).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getFilmCards(page)).toHaveCount(4);
});

test('Retry loads a provider list that failed', async ({ page }) => {
  await blockApiRequests(page, '/v1/films/*/providers*');
  const [film] = (await continueAsGuest(page)).offeredFilms;
  await getFilmCard(page, film).tap();
  await expect(getText(page, "You're offline")).toBeVisible();
  await page.unrouteAll();

  await tapButton(page, 'Retry');

  await expect(getProviderLinks(page, 'Stream').first()).toBeVisible();
});

test('Paywall offers Retry instead of plans in airplane mode', async ({ page }) => {
  await continueAsGuest(page);
  await setAirplaneMode(page, true);

  await openPaywall(page);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});
