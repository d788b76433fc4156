import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectIsOfferOpen } from '@/store/device/slice';
import { selectIsPro } from '@/store/entitlement/slice';
import { selectDownloadedEntries } from '@/store/history/slice';
import { selectPastSearches } from '@/store/moodSearches/slice';
import { selectCurrentSet } from '@/store/nightlySets/selectors';
import { selectPreferences } from '@/store/preferences/slice';
import { selectProviderList, selectProviders } from '@/store/providers/slice';
import { selectSavedFilms } from '@/store/savedFilms/slice';
import { selectIsFilmSeen } from '@/store/seenFilms/selectors';
import { readRetainedChanges } from '@/store/session/retainedChanges';
import { selectEmail } from '@/store/session/slice';
import { selectUnsyncedChanges } from '@/store/sync/selectors';
import type { RootState } from '@/store/types';
import { DATE_KEY, EMAIL, goOffline, launchGuestStore, launchStore, readStorage } from '@/testing';

import storageVersion1 from './storageVersion1.json';

// The fixture is what released phones hold, so a failure here calls for a migration, not an edit.
async function openVersion1(): Promise<RootState> {
  await AsyncStorage.multiSet(Object.entries(storageVersion1));
  await goOffline();
  return (await launchStore()).getState();
}

it('has a version 1 fixture for every stored slice', async () => {
  await launchGuestStore();

  const storedKeys = Object.keys(await readStorage());

  expect(Object.keys(storageVersion1)).toEqual(expect.arrayContaining(storedKeys));
});

it.each<[string, (state: RootState) => unknown, unknown]>([
  ['session', selectEmail, EMAIL],
  ['entitlement', selectIsPro, true],
  ['dismissed offers', state => selectIsOfferOpen(state, 'services', DATE_KEY), false],
  ['preferences', selectPreferences, { country: 'US', reminderOn: true, maxRuntimeMinutes: 120 }],
  ['set and its films', selectCurrentSet, { winner: { title: 'Fargo' }, spotlightScore: 7 }],
  ['history', selectDownloadedEntries, [{ dateKey: DATE_KEY, winner: { title: 'Fargo' } }]],
  ['past searches', selectPastSearches, [{ query: 'a talking pig', films: [{ title: 'Babe' }] }]],
  ['provider lists', state => selectProviderList(state, 1, 'US'), { stream: ['Netflix', 'Hulu'] }],
  ['services', state => selectProviders(state, 'US')?.length, 3],
  ['saved films', selectSavedFilms, [{ film: { title: 'Fargo' } }, { film: { title: 'Coco' } }]],
  ['seen films', state => selectIsFilmSeen(state, 5), true],
  [
    'unsynced changes',
    selectUnsyncedChanges,
    { savedFilms: [{ filmId: 1 }], preferences: { maxRuntimeMinutes: 120 } },
  ],
])('opens the %s of version 1', async (_name, selectValue, expectedValue) => {
  const value = selectValue(await openVersion1());

  expect({ value }).toMatchObject({ value: expectedValue });
});

it('opens the retained changes of version 1', async () => {
  await openVersion1();

  const changes = await readRetainedChanges('48dfeb6c-1875-4847-b277-ab209d2e16d2');

  expect(changes).toMatchObject({
    savedFilms: [{ filmId: 7 }],
    nightlySets: [{ dateKey: DATE_KEY }],
  });
});
