import { Image } from 'expo-image';

import { MAX_CACHED_NIGHTLY_SET_COUNT } from '@/constants/limits';
import type { AppStore } from '@/store/createAppStore';
import { selectCurrentSet, selectNightlySet } from '@/store/nightlySets/selectors';
import { replaySet, undoLastPick } from '@/store/nightlySets/thunks';
import { selectProviderList } from '@/store/providers/slice';
import {
  clearFaults,
  countRequests,
  DATE_KEY,
  decideCurrentSet,
  failRequests,
  FILMS,
  getServerData,
  goOffline,
  goOnline,
  holdResponses,
  launchGuestStore,
  launchStoreOnNewDevice,
  parseLocalTime,
  pickFilms,
  restartStore,
  resumeStore,
  setLocalTime,
  signIn,
} from '@/testing';

const { fargo, alien, heat, jaws } = FILMS;

let store: AppStore;

beforeEach(async () => {
  store = await launchGuestStore();
});

const getSet = () => selectNightlySet(store.getState(), DATE_KEY);

async function openFollowingNights(nightCount: number): Promise<void> {
  for (let days = 1; days <= nightCount; days++) {
    jest.setSystemTime(parseLocalTime(`${DATE_KEY}T18:00`).plus({ days }).toMillis());
    await resumeStore(store);
  }
}

describe('rules', () => {
  it('ignores a pick of a film outside the current matchup', async () => {
    await pickFilms(store, [jaws]);

    expect(getSet()?.state).toBe('pending');
  });

  it('ignores an undo after round 3', async () => {
    await decideCurrentSet(store);

    store.dispatch(undoLastPick(DATE_KEY));

    expect(getSet()?.state).toBe('decided');
  });

  it('ignores a second replay', async () => {
    await decideCurrentSet(store);
    store.dispatch(replaySet(DATE_KEY));
    await pickFilms(store, [alien, heat, alien]);

    store.dispatch(replaySet(DATE_KEY));

    expect(getSet()?.winner).toEqual(alien);
  });

  it('ignores a pick after 17:00, before any timer has fired', async () => {
    setLocalTime('2027-01-09T16:59');
    await pickFilms(store, [fargo]);

    setLocalTime('2027-01-09T17:01');
    await pickFilms(store, [heat]);

    expect(getSet()?.chosenFilmIds).toEqual([fargo.tmdbId]);
    expect(selectCurrentSet(store.getState())).toMatchObject({
      dateKey: '2027-01-09',
      state: 'pending',
    });
  });
});

describe('sync', () => {
  it('stores a gauntlet that was finished offline days earlier', async () => {
    await goOffline();
    await decideCurrentSet(store);
    setLocalTime('2027-01-12T18:00');

    await goOnline();
    await restartStore();

    expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('decided');
  });

  it.each(['storeProgress', 'getOrCreateNightlySet'] as const)(
    'keeps a pick made while %s is in flight',
    async operationId => {
      const releaseResponses = holdResponses(operationId);
      await pickFilms(store, [fargo]);
      await resumeStore(store);

      await pickFilms(store, [heat]);
      await releaseResponses();

      expect(getSet()?.chosenFilmIds).toEqual([fargo.tmdbId, heat.tmdbId]);
    },
  );

  it("takes the server's version of a set whose progress was refused", async () => {
    failRequests('storeProgress', 'invalid_progress');
    await pickFilms(store, [fargo]);

    await resumeStore(store);

    expect(getSet()?.state).toBe('pending');
  });

  it('sends a pick made while a refused one was in flight', async () => {
    failRequests('storeProgress', 'invalid_progress');
    const releaseResponses = holdResponses('storeProgress');
    await pickFilms(store, [fargo]);
    clearFaults();

    await pickFilms(store, [heat]);
    await releaseResponses();

    expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('inProgress');
  });

  it('shows the winner that another device picked', async () => {
    await signIn(store);
    await decideCurrentSet(await launchStoreOnNewDevice());

    await resumeStore(store);

    expect(getSet()?.winner).toEqual(fargo);
  });
});

describe('cache', () => {
  it('keeps a bounded number of sets', async () => {
    await openFollowingNights(MAX_CACHED_NIGHTLY_SET_COUNT);

    expect(getSet()).toBeUndefined();
  });

  it('never evicts an unsynced set', async () => {
    failRequests('storeProgress', 'internal_error');
    await decideCurrentSet(store);

    await openFollowingNights(MAX_CACHED_NIGHTLY_SET_COUNT);

    expect(getSet()?.state).toBe('decided');
  });

  it('prefetches the provider lists of the four films once', async () => {
    await resumeStore(store);

    expect(selectProviderList(store.getState(), jaws.tmdbId, 'US')).toBeDefined();
    expect(countRequests('getProviderList')).toBe(4);
  });

  it('prefetches the posters of the four films and their alternates', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');

    await openFollowingNights(1);

    expect(prefetch).toHaveBeenCalledWith(
      Object.values(FILMS).map(film => `https://images.test/w500${film.posterPath}`),
    );
  });
});
