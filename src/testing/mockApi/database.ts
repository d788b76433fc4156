import type {
  Film,
  MoodSearch,
  NightlySet,
  SavedFilmChange,
  SeenFilm,
  User,
} from '@/api/generated';
import type { StoreEntitlement } from '@/services/types';

import { getServerTime } from '../clock';
import { FILMS } from '../factories';

export interface UserData {
  user: User;
  nightlySets: Map<string, NightlySet>;
  /** Every accepted change, oldest first. A sync cursor is an index into the log. */
  savedFilmLog: SavedFilmChange[];
  seenFilmLog: SeenFilm[];
  /** Newest first. */
  moodSearches: MoodSearch[];
  subscription: Omit<StoreEntitlement, 'receipt'> | null;
}

function createDatabase() {
  return {
    films: new Map(Object.values(FILMS).map(film => [film.tmdbId, film])),
    users: new Map<string, UserData>(),
    userIdsByToken: new Map<string, string>(),
  };
}

export const database = createDatabase();

export function resetDatabase(): void {
  Object.assign(database, createDatabase());
}

/** Adds `films`, replacing those with the same `tmdbId`. */
export function storeServerFilms(films: Film[]): void {
  for (const film of films) {
    database.films.set(film.tmdbId, film);
  }
}

export function getServerFilm(tmdbId: number): Film {
  const film = database.films.get(tmdbId);
  if (!film) {
    throw new Error(`The mock API has no film with tmdbId ${tmdbId}`);
  }
  return film;
}

export function createUserData(country: string): UserData {
  const userData: UserData = {
    user: {
      id: crypto.randomUUID(),
      email: null,
      createdAt: getServerTime(),
      pushToken: null,
      country,
      reminderOn: false,
      reminderTime: '19:00',
      subscribedProviderIds: [],
      maxRuntimeMinutes: null,
      maxCertification: null,
    },
    nightlySets: new Map(),
    savedFilmLog: [],
    seenFilmLog: [],
    moodSearches: [],
    subscription: null,
  };
  database.users.set(userData.user.id, userData);
  return userData;
}

export function findUserData(email: string | null): UserData | undefined {
  return [...database.users.values()].findLast(({ user }) => user.email === email);
}

/** Returns what the server holds for the account of `email`, or by default for the newest guest. */
export function getServerData(email: string | null = null): UserData {
  const userData = findUserData(email);
  if (!userData) {
    throw new Error(`The mock API has no user with email ${email}`);
  }
  return userData;
}

export function revokeAllTokens(): void {
  database.userIdsByToken.clear();
}
