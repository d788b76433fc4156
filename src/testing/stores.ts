// The app's real store without screens: for store tests, and to arrange state for screen tests.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Film } from '@/api/generated';
import type { Services } from '@/services/types';
import { refreshClock, selectDateKey } from '@/store/clock/slice';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { purchasePlan } from '@/store/entitlement/thunks';
import { activateApp } from '@/store/lifecycle';
import { pickFilm } from '@/store/nightlySets/thunks';
import { changePreferences } from '@/store/preferences/slice';
import { selectSavedFilms } from '@/store/savedFilms/slice';
import { completeOnboarding } from '@/store/session/slice';
import { signInWithCode } from '@/store/session/thunks';

import { flushPendingWork } from './clock';
import { killApp } from './device';
import { FILMS } from './factories';
import { SIGN_IN_CODE } from './mockApi/userRoutes';
import { config, createTestServices, services } from './services';

export const EMAIL = 'ann@example.com';

export async function resumeStore(store: AppStore): Promise<void> {
  store.dispatch(refreshClock());
  store.dispatch(activateApp());
  await flushPendingWork();
}

export async function launchStore(deviceServices: Services = services): Promise<AppStore> {
  const store = await createAppStore({ config, services: deviceServices });
  await resumeStore(store);
  return store;
}

export async function restartStore(): Promise<AppStore> {
  await killApp();
  return launchStore();
}

export async function continueAsGuest(store: AppStore): Promise<void> {
  store.dispatch(changePreferences({ country: 'US' }));
  store.dispatch(completeOnboarding());
  await flushPendingWork();
}

export async function signIn(store: AppStore, email = EMAIL): Promise<void> {
  store.dispatch(changePreferences({ country: 'US' }));
  await store.dispatch(signInWithCode(email, SIGN_IN_CODE));
  await flushPendingWork();
}

export async function launchGuestStore(): Promise<AppStore> {
  const store = await launchStore();
  await continueAsGuest(store);
  return store;
}

export async function launchAccountStore(deviceServices?: Services): Promise<AppStore> {
  const store = await launchStore(deviceServices);
  await signIn(store);
  return store;
}

export async function launchProStore(): Promise<AppStore> {
  const store = await launchAccountStore();
  await store.dispatch(purchasePlan('monthly'));
  await flushPendingWork();
  return store;
}

/** Signs in to the same account. Devices share AsyncStorage, so none can restart afterwards. */
export async function launchStoreOnNewDevice(): Promise<AppStore> {
  await flushPendingWork();
  await AsyncStorage.clear();
  return launchAccountStore(createTestServices());
}

export async function pickFilms(store: AppStore, films: Film[]): Promise<void> {
  for (const film of films) {
    store.dispatch(pickFilm(selectDateKey(store.getState()), film.tmdbId));
  }
  await flushPendingWork();
}

/** Fargo wins. */
export const decideCurrentSet = (store: AppStore) =>
  pickFilms(store, [FILMS.fargo, FILMS.heat, FILMS.fargo]);

export function getSavedTitles(store: AppStore): string[] {
  return selectSavedFilms(store.getState()).map(record => record.film.title);
}
