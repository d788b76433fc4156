import { api } from '@/api/generated';
import { selectHistoryEntries } from '@/store/history/selectors';
import { changePreferences, selectCountry } from '@/store/preferences/slice';
import { saveFilm } from '@/store/savedFilms/thunks';
import { setFilmSeen } from '@/store/seenFilms/thunks';
import { selectUserId } from '@/store/session/slice';
import {
  advanceTime,
  createTestServices,
  DATE_KEY,
  decideCurrentSet,
  dropResponses,
  EMAIL,
  failRequests,
  FILMS,
  getSavedTitles,
  getServerData,
  getServerSavedFilmIds,
  getServerSeenFilmIds,
  goOffline,
  goOnline,
  launchAccountStore,
  launchGuestStore,
  reinstallApp,
  resumeStore,
  saveFilmsOnServer,
  signIn,
} from '@/testing';

it('creates the guest session on reconnect when onboarding was offline', async () => {
  await goOffline();
  const store = await launchGuestStore();

  await goOnline();
  await resumeStore(store);

  expect(selectUserId(store.getState())).toBe(getServerData().user.id);
});

it("joins a guest's unsynced saves with those of the account", async () => {
  await launchAccountStore(createTestServices());
  saveFilmsOnServer([FILMS.alien], EMAIL);
  await reinstallApp();
  const store = await launchGuestStore();
  await goOffline();
  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await advanceTime(1_000);

  await goOnline();
  await signIn(store);

  expect(getSavedTitles(store).sort()).toEqual(['Alien', 'Fargo']);
  expect(getServerSavedFilmIds(EMAIL)).toHaveLength(2);
});

it("sends a guest's synced records to the account again", async () => {
  await launchAccountStore(createTestServices());
  await reinstallApp();
  const store = await launchGuestStore();
  store.dispatch(setFilmSeen(FILMS.coco.tmdbId, true));
  await decideCurrentSet(store);

  await signIn(store);

  expect(getServerSeenFilmIds(EMAIL)).toEqual([FILMS.coco.tmdbId]);
  expect(getServerData(EMAIL).nightlySets.get(DATE_KEY)?.state).toBe('decided');
});

it("prefers an existing account's preferences to the guest's", async () => {
  await launchAccountStore(createTestServices());
  getServerData(EMAIL).user.country = 'GB';
  await reinstallApp();
  const store = await launchGuestStore();

  await signIn(store);

  expect(selectCountry(store.getState())).toBe('GB');
});

it("keeps a guest's unsynced preferences when the address is new", async () => {
  const store = await launchGuestStore();
  store.dispatch(changePreferences({ maxRuntimeMinutes: 150 }));

  await signIn(store);

  expect(getServerData(EMAIL).user.maxRuntimeMinutes).toBe(150);
});

it("keeps a guest's saves when the sign-in response is lost", async () => {
  const store = await launchGuestStore();
  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  dropResponses('createSession');
  await expect(signIn(store)).rejects.toMatchObject({ code: 'offline' });

  await resumeStore(store);

  expect(getSavedTitles(store)).toEqual(['Fargo']);
  expect(getServerSavedFilmIds()).toEqual([FILMS.fargo.tmdbId]);
});

describe('a token that outlived a reinstall', () => {
  it('does not attach its guest to the next account', async () => {
    await launchGuestStore();
    saveFilmsOnServer([FILMS.alien]);
    await reinstallApp();

    const store = await launchAccountStore();

    expect(getSavedTitles(store)).toEqual([]);
  });

  it("does not show its account's history to a guest who has no session yet", async () => {
    await decideCurrentSet(await launchAccountStore());
    await reinstallApp();
    failRequests('createGuestSession', 'rate_limited');
    const store = await launchGuestStore();

    await store.dispatch(api.endpoints.listNightlySets.initiate({}));

    expect(selectHistoryEntries(store.getState())).toEqual([]);
  });
});
