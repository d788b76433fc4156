import type { Page } from '@playwright/test';

import type { Film } from '@/api/generated';

import { getButton, getText, openTab, tapButton } from './support/controls';
import { expectFilms, saveFilms } from './support/films';
import { createEmailAddress, expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { fetchSavedFilms } from './support/server';
import {
  confirmAccountDeletion,
  getCodeField,
  requestSignInCode,
  signIn,
  waitForPendingSet,
} from './support/session';

/** Saves a film in airplane mode, signs out before it syncs, and reconnects. */
async function signOutWithUnsyncedSave(page: Page): Promise<Film> {
  const [film] = (await waitForPendingSet(page)).offeredFilms;
  await setAirplaneMode(page, true);
  await saveFilms(page, [film]);
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign out anyway');
  await expect(getButton(page, 'Continue as guest')).toBeVisible();
  await setAirplaneMode(page, false);
  return film;
}

test('the delivered code still works after a wrong one', async ({ page, email }) => {
  const code = await requestSignInCode(page, email);
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(getText(page, /^That code isn't right/)).toBeVisible();

  await getCodeField(page).fill(code);

  await openTab(page, 'Settings');
  await expect(getText(page, email)).toBeVisible();
});

test("an unsynced save reaches the server at the account's next sign-in", async ({
  page,
  email,
}) => {
  await signIn(page, email);
  const film = await signOutWithUnsyncedSave(page);

  await signIn(page, email);

  await expect.poll(() => fetchSavedFilms(page)).toMatchObject([{ filmId: film.tmdbId }]);
});

test('another account on the same device does not receive an unsynced save', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await signOutWithUnsyncedSave(page);

  await signIn(page, createEmailAddress());

  // The app requests the set only after it has sent its unsynced changes.
  await waitForPendingSet(page);
  expect(await fetchSavedFilms(page)).toEqual([]);
  await openTab(page, 'Saved');
  await expect(getText(page, 'Films you save appear here.')).toBeVisible();
});

test('a failed account deletion keeps the saved films', async ({ page, email }) => {
  await signIn(page, email);
  const [film] = (await waitForPendingSet(page)).offeredFilms;
  await saveFilms(page, [film]);
  await setAirplaneMode(page, true);

  await confirmAccountDeletion(page);

  await expect(getText(page, /nothing on this phone was deleted/)).toBeVisible();
  await tapButton(page, 'Cancel');
  await openTab(page, 'Saved');
  await expectFilms(page, [film]);
});
