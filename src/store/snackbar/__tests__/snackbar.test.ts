import type { AppStore } from '@/store/createAppStore';
import { selectSnackbarMessage, showSnackbar } from '@/store/snackbar/slice';
import { advanceTime, launchGuestStore, signIn } from '@/testing';

let store: AppStore;

beforeEach(async () => {
  store = await launchGuestStore();
  store.dispatch(showSnackbar('First'));
});

it('dismisses a message after 5 seconds', async () => {
  await advanceTime(5_000);

  expect(selectSnackbarMessage(store.getState())).toBeNull();
});

it('gives a newer message its own 5 seconds', async () => {
  await advanceTime(4_000);

  store.dispatch(showSnackbar('Second'));
  await advanceTime(4_000);

  expect(selectSnackbarMessage(store.getState())).toBe('Second');
});

it('dismisses a message when the session changes', async () => {
  await signIn(store);

  expect(selectSnackbarMessage(store.getState())).toBeNull();
});
