import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_SAVED_FILM_COUNT } from '@/constants/limits';
import { saveFilm } from '@/store/savedFilms/thunks';
import { selectIsSignedIn } from '@/store/session/slice';
import { signOutAccount } from '@/store/session/thunks';
import { selectSnackbarMessage } from '@/store/snackbar/slice';
import {
  clearFaults,
  continueAsGuest,
  createFilms,
  failRequests,
  FILMS,
  flushPendingWork,
  getSavedTitles,
  goOffline,
  killApp,
  launchAccountStore,
  launchGuestStore,
  launchStore,
  readStorage,
  restartStore,
  resumeStore,
  saveFilmsOnServer,
  services,
  signIn,
} from '@/testing';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

async function getMaxValueBytes(): Promise<number> {
  const values = Object.values(await readStorage());
  return Math.max(...values.map(value => Buffer.byteLength(value ?? '')));
}

describe('with the longest saved list', () => {
  beforeEach(async () => {
    const store = await launchGuestStore();
    saveFilmsOnServer(createFilms(MAX_SAVED_FILM_COUNT));
    await resumeStore(store);
  });

  it('writes no value that Android could not read', async () => {
    expect(await getMaxValueBytes()).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('loads every film after a restart offline', async () => {
    await goOffline();

    const store = await restartStore();

    expect(getSavedTitles(store)).toHaveLength(MAX_SAVED_FILM_COUNT);
  });
});

it('writes no value that Android could not read when two accounts leave unsynced lists', async () => {
  const store = await launchStore();

  for (const email of ['ann@example.com', 'bob@example.com']) {
    clearFaults();
    await continueAsGuest(store);
    saveFilmsOnServer(createFilms(MAX_SAVED_FILM_COUNT));
    await resumeStore(store);
    failRequests('syncSavedFilms', 'database_unavailable');
    // A sign-in marks each of the guest's records dirty.
    await signIn(store, email);
    await store.dispatch(signOutAccount());
  }

  expect(await getMaxValueBytes()).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('signs out with a warning when the unsynced changes cannot be written', async () => {
  const store = await launchAccountStore();
  await goOffline();
  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await flushPendingWork();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await store.dispatch(signOutAccount());

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectSnackbarMessage(store.getState())).toMatch('no room to keep your latest changes');
});

it('writes nothing when a read fails at launch', async () => {
  await launchGuestStore();
  await killApp();
  const storedValues = await readStorage();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Read failed'));

  await expect(launchStore()).rejects.toThrow('Read failed');

  expect(await readStorage()).toEqual(storedValues);
});

it('tells the user when a write fails', async () => {
  const store = await launchGuestStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  // redux-persist logs a failed write in development.
  jest.spyOn(console, 'error').mockImplementation();

  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await flushPendingWork();

  expect(selectSnackbarMessage(store.getState())).toMatch("Couldn't save to this phone");
});

it('keeps the session token out of AsyncStorage', async () => {
  await launchAccountStore();

  const token = await services.tokenStorage.getToken();

  expect(JSON.stringify(await readStorage())).not.toContain(token);
});
