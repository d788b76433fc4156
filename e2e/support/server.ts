// Reads the server's state through its API, with the session of the app in `page`.
import assert from 'node:assert/strict';

import type { Page } from '@playwright/test';

import type {
  Entitlement,
  Film,
  ListMoodSearchesApiResponse,
  NightlySet,
  ProviderList,
  SavedFilm,
  SeenFilm,
  User,
} from '@/api/generated';

import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import { START_DATE_KEY } from './clock';
import { API_URL } from './environment';

export type FourFilms = [Film, Film, Film, Film];

export interface ServerSet extends NightlySet {
  /** The films of `filmIds`, in bracket order. */
  offeredFilms: FourFilms;
}

async function requestApi<ResponseBody>(
  page: Page,
  method: string,
  path: string,
  body?: object,
): Promise<ResponseBody> {
  const token = await page.evaluate(key => localStorage.getItem(key), STORAGE_KEYS.sessionToken);
  const response = await fetch(`${API_URL}/v1${path}`, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert(response.ok, `${method} ${path} returned status ${response.status}`);
  return response.json();
}

export function getSetFilm(nightlySet: NightlySet, filmId: number | undefined): Film {
  const film = nightlySet.films.find(({ tmdbId }) => tmdbId === filmId);
  assert(film, `filmId ${filmId} is not in the set of ${nightlySet.dateKey}`);
  return film;
}

export async function fetchNightlySet(page: Page, dateKey = START_DATE_KEY): Promise<ServerSet> {
  const nightlySet = await requestApi<NightlySet>(page, 'PUT', `/nightly-sets/${dateKey}`);
  const getFilm = (index: number) => getSetFilm(nightlySet, nightlySet.filmIds[index]);
  return { ...nightlySet, offeredFilms: [getFilm(0), getFilm(1), getFilm(2), getFilm(3)] };
}

/** Stores an unplayed copy of a set under the past `dateKey`. */
export async function storeMissedSet(
  page: Page,
  dateKey: string,
  { themeId, filmIds }: NightlySet,
): Promise<void> {
  await requestApi(page, 'PUT', `/nightly-sets/${dateKey}/progress`, {
    themeId,
    filmIds,
    alternateFilmIds: [],
    picks: [],
    replayCount: 0,
    spotlightRounds: [],
    updatedAt: null,
  });
}

async function fetchFilmList<ListRecord extends SeenFilm>(page: Page, path: string) {
  const body = { cursor: 0, changes: [] };
  const { changes } = await requestApi<{ changes: ListRecord[] }>(page, 'POST', path, body);
  return changes.filter(record => record.deletedAt === null);
}

export function fetchSavedFilms(page: Page): Promise<SavedFilm[]> {
  return fetchFilmList(page, '/saved-films/sync');
}

export function fetchSeenFilms(page: Page): Promise<SeenFilm[]> {
  return fetchFilmList(page, '/seen-films/sync');
}

export function fetchProviderList(page: Page, { tmdbId }: Film): Promise<ProviderList> {
  return requestApi(page, 'GET', `/films/${tmdbId}/providers?country=US`);
}

export function fetchMoodSearches(page: Page): Promise<ListMoodSearchesApiResponse> {
  return requestApi(page, 'GET', '/mood-searches');
}

export function fetchEntitlement(page: Page): Promise<Entitlement> {
  return requestApi(page, 'GET', '/entitlement');
}

export function fetchUser(page: Page): Promise<User> {
  return requestApi(page, 'GET', '/me');
}

/** Reads the code from the newest message that the SMTP inbox received for `email`. */
export async function fetchSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(email)}`);
  const { messages }: { messages: { text: string }[] } = await response.json();
  const code = messages.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  assert(code, `no sign-in code was delivered to ${email}`);
  return code;
}
