import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { AppStore } from '@/store/createAppStore';
import { purchasePlan } from '@/store/entitlement/thunks';
import { selectCurrentSet } from '@/store/nightlySets/selectors';
import { changePreferences } from '@/store/preferences/slice';
import { saveFilm } from '@/store/savedFilms/thunks';
import { selectEmail, selectIsOnboarded } from '@/store/session/slice';
import { deleteAccount, signInWithCode } from '@/store/session/thunks';
import { selectRefreshErrorCode } from '@/store/sync/slice';
import {
  advanceTime,
  clearFaults,
  countRequests,
  decideCurrentSet,
  EMAIL,
  failRequests,
  FILMS,
  flushPendingWork,
  getServerSavedFilmIds,
  goOffline,
  goOnline,
  holdResponses,
  killApp,
  launchAccountStore,
  launchGuestStore,
  launchStore,
  pickFilms,
  restartStore,
  resumeStore,
  services,
  setLocalTime,
  SIGN_IN_CODE,
} from '@/testing';

const FIRST_RETRY_MAX_DELAY_MS = 2_000;

it('retries a failed push after a delay', async () => {
  const store = await launchGuestStore();
  failRequests('syncSavedFilms', 'database_unavailable');
  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await flushPendingWork();

  clearFaults();
  await advanceTime(FIRST_RETRY_MAX_DELAY_MS);

  expect(getServerSavedFilmIds()).toEqual([FILMS.fargo.tmdbId]);
});

it('sends offline changes at the next launch', async () => {
  const store = await launchGuestStore();
  await goOffline();
  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await killApp();

  await goOnline();
  await launchStore();

  expect(getServerSavedFilmIds()).toEqual([FILMS.fargo.tmdbId]);
});

it('does not repeat a request for a set that the server refused', async () => {
  failRequests('getOrCreateNightlySet', 'date_key_out_of_range');
  await launchGuestStore();

  await advanceTime(60_000);

  expect(countRequests('getOrCreateNightlySet')).toBe(1);
});

it('retries relaxed filters although the old filters still refuse the set', async () => {
  const store = await launchGuestStore();
  store.dispatch(changePreferences({ maxRuntimeMinutes: 90 }));
  await flushPendingWork();
  failRequests('updateUser', 'database_unavailable');
  store.dispatch(changePreferences({ maxRuntimeMinutes: null }));
  await flushPendingWork();

  clearFaults();
  await advanceTime(FIRST_RETRY_MAX_DELAY_MS);

  expect(selectCurrentSet(store.getState())?.films).toHaveLength(4);
});

it("loads a new night's set although a push fails", async () => {
  const store = await launchGuestStore();
  failRequests('syncSavedFilms', 'internal_error');
  store.dispatch(saveFilm(FILMS.coco, 'detail'));

  setLocalTime('2027-01-09T18:00');
  await resumeStore(store);

  expect(selectCurrentSet(store.getState())?.dateKey).toBe('2027-01-09');
});

it('reports a refresh as offline as soon as its push times out', async () => {
  const store = await launchGuestStore();
  holdResponses('storeProgress');
  holdResponses('getOrCreateNightlySet');
  await decideCurrentSet(store);
  const restartedStore = await restartStore();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(selectRefreshErrorCode(restartedStore.getState())).toBe('offline');
});

it('runs one refresh for all the changes made during a slow one', async () => {
  const releaseResponses = holdResponses('getUser');
  const store = await launchGuestStore();
  for (const reminderTime of ['20:00', '21:00', '22:00']) {
    store.dispatch(changePreferences({ reminderTime }));
    await flushPendingWork();
  }

  await releaseResponses();

  expect(countRequests('getUser')).toBe(2);
});

it('signs in ahead of a sync that is waiting to start', async () => {
  const releaseResponses = holdResponses('getUser');
  const store = await launchGuestStore();
  holdResponses('storeProgress');
  await pickFilms(store, [FILMS.fargo]);

  void store.dispatch(signInWithCode(EMAIL, SIGN_IN_CODE));
  await releaseResponses();

  expect(selectEmail(store.getState())).toBe(EMAIL);
});

describe('while a sync hangs', () => {
  let store: AppStore;

  beforeEach(async () => {
    holdResponses('getUser');
    store = await launchAccountStore();
  });

  it('opens the payment sheet at once', async () => {
    void store.dispatch(purchasePlan('monthly'));
    await flushPendingWork();

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('deletes the account at once', async () => {
    void store.dispatch(deleteAccount());
    await flushPendingWork();

    expect(selectIsOnboarded(store.getState())).toBe(false);
  });
});
