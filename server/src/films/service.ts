import { setTimeout } from 'node:timers/promises';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { buildWatchLink } from '../tmdb/watch-providers.js';
import { findOffers, findProviders } from './provider-queries.js';
import { findFilm } from './queries.js';
import type { Film, Provider, ProviderList } from './schemas.js';

const PROVIDER_LIST_MAX_AGE_MS = 24 * 60 * 60 * 1_000;

// The app's request timeout is 10 s. A refresh that outlasts these continues in the background.
const CACHED_REFRESH_TIMEOUT_MS = 300;
const UNCACHED_REFRESH_TIMEOUT_MS = 5_000;

export async function getFilm({ pool }: Dependencies, tmdbId: number): Promise<Film> {
  const film = await findFilm(pool, tmdbId);
  if (!film) {
    throw createFilmNotFoundError(tmdbId);
  }
  return film;
}

export function listProviders({ pool }: Dependencies, country: string): Promise<Provider[]> {
  return findProviders(pool, country);
}

/** Refetches a list older than 24 hours, and falls back to it if TMDB fails or is slow. */
export async function getProviderList(
  dependencies: Dependencies,
  filmId: number,
  country: string,
): Promise<ProviderList> {
  const { clock, providerRefresher } = dependencies;
  const cachedList = await readProviderList(dependencies, filmId, country);
  if (cachedList && isFresh(cachedList, clock.now())) {
    return cachedList;
  }

  const timeoutMs = cachedList ? CACHED_REFRESH_TIMEOUT_MS : UNCACHED_REFRESH_TIMEOUT_MS;
  await Promise.race([
    providerRefresher.refreshOffers(filmId),
    setTimeout(timeoutMs, undefined, { ref: false }),
  ]);

  const latestList = await readProviderList(dependencies, filmId, country);
  if (!latestList) {
    throw new ApiError('film_data_unavailable', `no provider list is stored for tmdbId ${filmId}`);
  }
  return latestList;
}

function isFresh(list: ProviderList, now: Date): boolean {
  return now.getTime() - Date.parse(list.fetchedAt) <= PROVIDER_LIST_MAX_AGE_MS;
}

async function readProviderList(
  { pool }: Dependencies,
  filmId: number,
  country: string,
): Promise<ProviderList | undefined> {
  const stored = await findOffers(pool, filmId, country);
  if (!stored) {
    throw createFilmNotFoundError(filmId);
  }
  if (stored.fetchedAt === null) {
    return undefined;
  }
  const link = buildWatchLink(filmId, country);
  const emptyOffers = { country, stream: [], streamProviderIds: [], rent: [], buy: [], link };
  return { filmId, ...(stored.offers ?? emptyOffers), fetchedAt: stored.fetchedAt };
}

function createFilmNotFoundError(tmdbId: number): ApiError {
  return new ApiError('film_not_found', `no film has tmdbId ${tmdbId}`);
}
