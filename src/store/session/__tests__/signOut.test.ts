import { api } from '@/api/generated';
import { runMoodSearch } from '@/store/moodSearches/thunks';
import { saveFilm } from '@/store/savedFilms/thunks';
import { selectEmail, selectIsOnboarded } from '@/store/session/slice';
import { deleteAccount, signOutAccount } from '@/store/session/thunks';
import {
  continueAsGuest,
  countRequests,
  DATE_KEY,
  decideCurrentSet,
  dropResponses,
  EMAIL,
  failRequests,
  FILMS,
  flushPendingWork,
  getSavedTitles,
  getServerData,
  goOffline,
  holdResponses,
  launchAccountStore,
  launchGuestStore,
  launchProStore,
  MOOD_QUERIES,
  readStorage,
  resumeStore,
  saveFilmsOnServer,
  services,
} from '@/testing';

describe('signOutAccount', () => {
  it('revokes the session on the server', async () => {
    const store = await launchAccountStore();

    await store.dispatch(signOutAccount());

    expect(countRequests('deleteSession')).toBe(1);
  });

  it('works offline', async () => {
    const store = await launchAccountStore();
    await goOffline();

    await store.dispatch(signOutAccount());

    expect(selectIsOnboarded(store.getState())).toBe(false);
  });

  it('discards a response that was in flight', async () => {
    const store = await launchAccountStore();
    saveFilmsOnServer([FILMS.fargo], EMAIL);
    const releaseResponses = holdResponses('syncSavedFilms');
    await resumeStore(store);

    await store.dispatch(signOutAccount());
    await releaseResponses();

    expect(getSavedTitles(store)).toEqual([]);
  });

  it('does not end the next session when its response is late', async () => {
    const store = await launchAccountStore();
    const releaseResponses = holdResponses('deleteSession');
    const signOut = store.dispatch(signOutAccount());
    await flushPendingWork();
    // The token is already revoked, so this refresh gets a 401 and signs out first.
    await resumeStore(store);
    await continueAsGuest(store);

    await releaseResponses();
    await signOut;

    expect(selectIsOnboarded(store.getState())).toBe(true);
  });
});

describe('deleteAccount', () => {
  it('leaves nothing about the user in storage', async () => {
    const store = await launchProStore();
    const { id: userId } = getServerData(EMAIL).user;
    store.dispatch(saveFilm(FILMS.fargo, 'detail'));
    await store.dispatch(runMoodSearch('search-1', MOOD_QUERIES.fourFilms));
    await decideCurrentSet(store);
    await store.dispatch(api.endpoints.listNightlySets.initiate({}));

    await store.dispatch(deleteAccount());

    const personalData = [userId, EMAIL, 'Fargo', 'snowy', 'monthly', DATE_KEY];
    expect(JSON.stringify(await readStorage())).not.toMatch(new RegExp(personalData.join('|')));
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('deletes a guest whose session is still being created', async () => {
    const releaseResponses = holdResponses('createGuestSession');
    const store = await launchGuestStore();

    const deletion = store.dispatch(deleteAccount());
    await releaseResponses();
    await deletion;

    expect(countRequests('deleteUser')).toBe(1);
    expect(selectIsOnboarded(store.getState())).toBe(false);
  });

  it('wipes nothing when the request fails', async () => {
    const store = await launchAccountStore();
    store.dispatch(saveFilm(FILMS.fargo, 'detail'));
    failRequests('deleteUser', 'database_unavailable');

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ status: 503 });

    expect(selectEmail(store.getState())).toBe(EMAIL);
    expect(getSavedTitles(store)).toEqual(['Fargo']);
  });

  it('wipes the phone at the next sync when the response is lost', async () => {
    const store = await launchAccountStore();
    dropResponses('deleteUser');
    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'offline' });

    await resumeStore(store);

    expect(selectIsOnboarded(store.getState())).toBe(false);
  });
});
