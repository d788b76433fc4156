import type { AppStore } from '@/store/createAppStore';
import { changePreferences, selectCountry, selectPreferences } from '@/store/preferences/slice';
import { selectSnackbarMessage } from '@/store/snackbar/slice';
import {
  failRequests,
  flushPendingWork,
  getServerData,
  holdResponses,
  launchGuestStore,
} from '@/testing';

let store: AppStore;

beforeEach(async () => {
  store = await launchGuestStore();
});

it("keeps another device's change to a different field", async () => {
  getServerData().user.country = 'GB';

  store.dispatch(changePreferences({ reminderTime: '20:00' }));
  await flushPendingWork();

  expect(selectPreferences(store.getState())).toMatchObject({
    country: 'GB',
    reminderTime: '20:00',
  });
});

it('sends a field that changed again while its request was in flight', async () => {
  const releaseResponses = holdResponses('updateUser');
  store.dispatch(changePreferences({ reminderTime: '20:00' }));
  await flushPendingWork();

  store.dispatch(changePreferences({ reminderTime: '21:00' }));
  await releaseResponses();

  expect(getServerData().user.reminderTime).toBe('21:00');
});

it('reverts a change that the server refuses, and says so', async () => {
  failRequests('updateUser', 'invalid_request');

  store.dispatch(changePreferences({ country: 'GB' }));
  await flushPendingWork();

  expect(selectCountry(store.getState())).toBe('US');
  expect(selectSnackbarMessage(store.getState())).toMatch("Couldn't save your settings");
});
