import { MAX_CHANGES_PER_SYNC_REQUEST, MAX_SAVED_FILM_COUNT } from '@/constants/limits';
import type { AppStore } from '@/store/createAppStore';
import { selectSavedFilmRecord } from '@/store/savedFilms/slice';
import { saveFilm, setFilmWatched, unsaveFilm } from '@/store/savedFilms/thunks';
import { selectSnackbarMessage } from '@/store/snackbar/slice';
import { selectHasUnsyncedChanges } from '@/store/sync/selectors';
import {
  advanceTime,
  clearFaults,
  createFilm,
  createFilms,
  dropResponses,
  EMAIL,
  FILMS,
  flushPendingWork,
  getSavedTitles,
  getServerSavedFilmIds,
  goOffline,
  goOnline,
  holdResponses,
  launchAccountStore,
  launchStoreOnNewDevice,
  resumeStore,
  saveFilmsOnServer,
  setDeviceClockSkew,
  storeServerFilms,
} from '@/testing';

const { fargo, alien } = FILMS;

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
});

const getRecord = (deviceStore: AppStore) =>
  selectSavedFilmRecord(deviceStore.getState(), fargo.tmdbId);

it('ignores a second save of the same film', async () => {
  store.dispatch(saveFilm(fargo, 'winner'));
  await advanceTime(1_000);
  const record = getRecord(store);

  store.dispatch(saveFilm(fargo, 'detail'));

  expect(getRecord(store)).toEqual(record);
});

it('refuses a save beyond the limit, and says why', async () => {
  saveFilmsOnServer(createFilms(MAX_SAVED_FILM_COUNT), EMAIL);
  await resumeStore(store);

  store.dispatch(saveFilm(fargo, 'detail'));

  expect(getRecord(store)).toBeUndefined();
  expect(selectSnackbarMessage(store.getState())).toMatch('Your list is full');
});

it('splits more changes than one request allows', async () => {
  const films = createFilms(MAX_CHANGES_PER_SYNC_REQUEST + 1);
  storeServerFilms(films);

  films.forEach(film => store.dispatch(saveFilm(film, 'detail')));
  await flushPendingWork();

  expect(getServerSavedFilmIds(EMAIL)).toHaveLength(films.length);
});

it('neither duplicates nor loses a save whose response is lost', async () => {
  dropResponses('syncSavedFilms');
  store.dispatch(saveFilm(fargo, 'detail'));
  await flushPendingWork();

  clearFaults();
  await resumeStore(store);

  expect(getSavedTitles(store)).toEqual(['Fargo']);
  expect(selectHasUnsyncedChanges(store.getState())).toBe(false);
});

it('keeps a change made while an earlier one is in flight', async () => {
  const releaseResponses = holdResponses('syncSavedFilms');
  store.dispatch(saveFilm(fargo, 'detail'));
  await flushPendingWork();

  store.dispatch(setFilmWatched(fargo.tmdbId, true));
  await releaseResponses();

  expect(getRecord(store)).toMatchObject({ watched: true, isDirty: false });
});

it('drops a rejected save without blocking the others', async () => {
  store.dispatch(saveFilm(createFilm(404), 'detail'));
  store.dispatch(saveFilm(alien, 'detail'));
  await flushPendingWork();

  expect(getSavedTitles(store)).toEqual(['Alien']);
  expect(selectSnackbarMessage(store.getState())).toMatch("A film couldn't be saved");
});

it('removes a film that another device deleted', async () => {
  store.dispatch(saveFilm(fargo, 'detail'));
  const otherStore = await launchStoreOnNewDevice();
  otherStore.dispatch(unsaveFilm(fargo.tmdbId));
  await flushPendingWork();

  await resumeStore(store);

  expect([getSavedTitles(store), getSavedTitles(otherStore)]).toEqual([[], []]);
});

it('lets a later edit win over an offline edit from a clock that is a year ahead', async () => {
  store.dispatch(saveFilm(fargo, 'detail'));
  await advanceTime(1_000);
  setDeviceClockSkew(365 * 24 * 60 * 60 * 1_000);
  const skewedStore = await launchStoreOnNewDevice();
  await goOffline();
  skewedStore.dispatch(unsaveFilm(fargo.tmdbId));
  await advanceTime(1_000);
  await goOnline();

  setDeviceClockSkew(0);
  store.dispatch(setFilmWatched(fargo.tmdbId, true));
  await flushPendingWork();
  await resumeStore(skewedStore);

  expect(getRecord(skewedStore)).toMatchObject({ watched: true, deletedAt: null });
});
