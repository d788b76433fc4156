import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { AppStore } from '@/store/createAppStore';
import { selectIsPro } from '@/store/entitlement/slice';
import { runMoodSearch } from '@/store/moodSearches/thunks';
import { saveFilm } from '@/store/savedFilms/thunks';
import {
  advanceTime,
  createStoreEntitlement,
  EMAIL,
  failRequests,
  FILMS,
  getServerData,
  getServerSavedFilmIds,
  goOffline,
  launchProStore,
  MOOD_QUERIES,
  restartStore,
  resumeStore,
  services,
  setLocalTime,
} from '@/testing';

// The subscription of `launchProStore` expires on 8 February at 18:00.
const RENEWED_ENTITLEMENT = createStoreEntitlement({ expiresAt: '2027-03-08T23:00:00.000Z' });

let store: AppStore;

beforeEach(async () => {
  store = await launchProStore();
});

it.each([
  ['2027-02-11T18:00', true],
  ['2027-02-11T18:01', false],
])('trusts a cached isPro offline for 3 days past expiresAt: at %s, %s', async (time, isPro) => {
  await goOffline();
  setLocalTime(time);

  const restartedStore = await restartStore();

  expect(selectIsPro(restartedStore.getState())).toBe(isPro);
});

it('gives a lapsed subscription no grace period online', async () => {
  services.billing.getEntitlement.mockResolvedValue(null);
  setLocalTime('2027-02-08T19:00');

  await resumeStore(store);

  expect(selectIsPro(store.getState())).toBe(false);
});

it('uploads a renewal on resume', async () => {
  services.billing.getEntitlement.mockResolvedValue(RENEWED_ENTITLEMENT);
  setLocalTime('2027-02-08T19:00');

  await resumeStore(store);

  expect(getServerData(EMAIL).subscription?.expiresAt).toBe(RENEWED_ENTITLEMENT.expiresAt);
});

it('has the receipt verified again when the store withdraws the subscription', async () => {
  services.billing.getEntitlement.mockResolvedValue(null);
  failRequests('updateEntitlement', 'invalid_receipt');

  await resumeStore(store);

  expect(selectIsPro(store.getState())).toBe(false);
});

it('keeps syncing when the store never answers', async () => {
  services.billing.getEntitlement.mockReturnValue(new Promise(() => undefined));
  await resumeStore(store);

  store.dispatch(saveFilm(FILMS.fargo, 'detail'));
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getServerSavedFilmIds(EMAIL)).toEqual([FILMS.fargo.tmdbId]);
});

describe('a mood search after expiresAt passed in the foreground', () => {
  const searchAgain = () => store.dispatch(runMoodSearch('search-2', MOOD_QUERIES.oneFilm));

  beforeEach(async () => {
    setLocalTime('2027-02-08T18:01');
    await store.dispatch(runMoodSearch('search-1', MOOD_QUERIES.fourFilms));
  });

  it('succeeds if the subscription renewed', async () => {
    services.billing.getEntitlement.mockResolvedValue(RENEWED_ENTITLEMENT);

    await expect(searchAgain()).resolves.toMatchObject({ query: MOOD_QUERIES.oneFilm });
  });

  it('turns Pro off if the subscription lapsed', async () => {
    services.billing.getEntitlement.mockResolvedValue(null);

    await expect(searchAgain()).rejects.toMatchObject({ code: 'search_quota_exhausted' });

    expect(selectIsPro(store.getState())).toBe(false);
  });
});
