import { api } from '@/api/generated';
import { MAX_CACHED_FILM_COUNT, MAX_CACHED_PROVIDER_LIST_COUNT } from '@/constants/limits';
import { refreshClock } from '@/store/clock/slice';
import type { AppStore } from '@/store/createAppStore';
import { selectFilmsById } from '@/store/films/slice';
import { selectDownloadedEntries } from '@/store/history/slice';
import { selectPastSearches } from '@/store/moodSearches/slice';
import { runMoodSearch } from '@/store/moodSearches/thunks';
import { selectIsProviderListFresh } from '@/store/providers/selectors';
import { saveFilm } from '@/store/savedFilms/thunks';
import type { RootState } from '@/store/types';
import {
  createFilms,
  DATE_KEY,
  EMAIL,
  FILMS,
  flushPendingWork,
  getSavedTitles,
  getServerData,
  goOffline,
  launchAccountStore,
  MOOD_QUERIES,
  resumeStore,
  setLocalTime,
  storeServerFilms,
} from '@/testing';

const { getProviderList, listNightlySets } = api.endpoints;

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
});

it("evicts the oldest film beyond the limit, except those of tonight's set", async () => {
  const films = createFilms(MAX_CACHED_FILM_COUNT);
  storeServerFilms(films);
  // One response fills the cache, where a request per film would take seconds.
  getServerData(EMAIL)
    .nightlySets.get(DATE_KEY)
    ?.films.push(...films);

  await resumeStore(store);

  const setFilms = Object.values(FILMS);
  const expectedFilms = [...setFilms, ...films.slice(setFilms.length)];
  expect(Object.values(selectFilmsById(store.getState()))).toEqual(expectedFilms);
});

it('keeps a bounded number of provider lists', async () => {
  for (const { tmdbId } of createFilms(MAX_CACHED_PROVIDER_LIST_COUNT + 1)) {
    await store.dispatch(getProviderList.initiate({ tmdbId, country: 'US' }));
  }

  expect(store.getState().providers.lists).toHaveLength(MAX_CACHED_PROVIDER_LIST_COUNT);
});

it.each([
  ['2027-01-09T17:59', true],
  ['2027-01-09T18:00', false],
])('counts a provider list as fresh for 24 hours: at %s, %s', (localTime, isFresh) => {
  setLocalTime(localTime);

  store.dispatch(refreshClock());

  expect(selectIsProviderListFresh(store.getState(), FILMS.fargo.tmdbId, 'US')).toBe(isFresh);
});

describe.each([
  ['films', (state: RootState) => state.films.filmIds],
  ['provider lists', (state: RootState) => state.providers.lists],
  ['history entries', selectDownloadedEntries],
  ['past searches', selectPastSearches],
])('cached %s', (_name, selectItems) => {
  beforeEach(async () => {
    await store.dispatch(listNightlySets.initiate({}));
    await store.dispatch(runMoodSearch('search-1', MOOD_QUERIES.oneFilm));
    await goOffline();
  });

  it('remain for 179 days', async () => {
    setLocalTime('2027-07-06T18:00');

    await resumeStore(store);

    expect(selectItems(store.getState())).not.toEqual([]);
  });

  it('expire after 180 days', async () => {
    setLocalTime('2027-07-08T18:00');

    await resumeStore(store);

    expect(selectItems(store.getState())).toEqual([]);
  });
});

it("downloads the saved films' summaries again after 180 days", async () => {
  store.dispatch(saveFilm(FILMS.coco, 'detail'));
  await flushPendingWork();
  storeServerFilms([{ ...FILMS.coco, title: 'Coco (restored)' }]);

  setLocalTime('2027-07-08T18:00');
  await resumeStore(store);

  expect(getSavedTitles(store)).toEqual(['Coco (restored)']);
});
