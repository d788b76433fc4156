import type { AppStore } from '@/store/createAppStore';
import { changePreferences } from '@/store/preferences/slice';
import { saveFilm } from '@/store/savedFilms/thunks';
import { selectIsOnboarded, selectUserId } from '@/store/session/slice';
import { deleteAccount } from '@/store/session/thunks';
import { selectSnackbarMessage } from '@/store/snackbar/slice';
import {
  continueAsGuest,
  countRequests,
  DATE_KEY,
  decideCurrentSet,
  EMAIL,
  failRequests,
  FILMS,
  flushPendingWork,
  getSavedTitles,
  getServerData,
  getServerSavedFilmIds,
  holdResponses,
  launchAccountStore,
  launchGuestStore,
  launchStoreOnNewDevice,
  readStorage,
  restartStore,
  resumeStore,
  revokeAllTokens,
  services,
  signIn,
} from '@/testing';

describe('a guest', () => {
  it.each([
    ['is rejected', revokeAllTokens],
    ['is unreadable', () => services.tokenStorage.corruptToken()],
  ])('syncs saves and picks to a new guest when the token %s', async (_fault, injectFault) => {
    const store = await launchGuestStore();
    const oldGuestId = selectUserId(store.getState());
    store.dispatch(saveFilm(FILMS.coco, 'detail'));
    await decideCurrentSet(store);

    injectFault();
    await resumeStore(store);

    expect(getServerData().user.id).not.toBe(oldGuestId);
    expect(getServerSavedFilmIds()).toEqual([FILMS.coco.tmdbId]);
    expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('decided');
  });

  it('keeps preferences across a 401', async () => {
    const store = await launchGuestStore();
    store.dispatch(changePreferences({ reminderTime: '20:30' }));
    await flushPendingWork();

    revokeAllTokens();
    await resumeStore(store);

    expect(getServerData().user.reminderTime).toBe('20:30');
  });

  it('waits for a backoff delay when the new token is rejected too', async () => {
    const store = await launchGuestStore();
    failRequests('getUser', 'unauthorized');
    const releaseSession = holdResponses('createGuestSession');
    await resumeStore(store);
    const requestCount = countRequests('createGuestSession');

    const sessionDelivery = releaseSession();
    holdResponses('createGuestSession');
    await sessionDelivery;

    expect(countRequests('createGuestSession')).toBe(requestCount);
  });
});

describe('an account with an unsynced save', () => {
  let store: AppStore;

  beforeEach(async () => {
    store = await launchAccountStore();
    revokeAllTokens();
    store.dispatch(saveFilm(FILMS.fargo, 'detail'));
    await flushPendingWork();
  });

  it('is signed out by a 401', async () => {
    expect(selectIsOnboarded(store.getState())).toBe(false);
    expect(selectSnackbarMessage(store.getState())).toMatch('You were signed out');
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('sends the save at its next sign-in, even after a restart', async () => {
    await signIn(await restartStore());

    expect(getServerSavedFilmIds(EMAIL)).toEqual([FILMS.fargo.tmdbId]);
  });

  it('leaves no copy of the save after it signs in again and is deleted', async () => {
    await signIn(store);

    await store.dispatch(deleteAccount());

    expect(JSON.stringify(await readStorage())).not.toContain('Fargo');
  });

  it('neither shows nor sends the save to another account', async () => {
    await signIn(store, 'bob@example.com');

    expect(getSavedTitles(store)).toEqual([]);
    expect(getServerSavedFilmIds('bob@example.com')).toEqual([]);
  });

  it('neither shows nor sends the save to a guest', async () => {
    await continueAsGuest(store);

    expect(getSavedTitles(store)).toEqual([]);
    expect(getServerSavedFilmIds()).toEqual([]);
  });

  it('keeps the save while another account signs in and is deleted', async () => {
    await signIn(store, 'bob@example.com');
    await store.dispatch(deleteAccount());

    await signIn(store);

    expect(getSavedTitles(store)).toEqual(['Fargo']);
  });
});

it('retains nothing of an account that another device deleted', async () => {
  const store = await launchAccountStore();
  const otherStore = await launchStoreOnNewDevice();
  await otherStore.dispatch(deleteAccount());

  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await flushPendingWork();

  expect(selectIsOnboarded(store.getState())).toBe(false);
  expect(JSON.stringify(await readStorage())).not.toContain('Fargo');
});
