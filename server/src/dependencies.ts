import type { Clock } from './clock.js';
import type { Pool } from './db/pool.js';
import type { ReceiptVerifier } from './entitlements/receipt-verifier.js';
import { createProviderRefresher, type ProviderRefresher } from './films/provider-refresher.js';
import type { Logger } from './logger.js';
import type { Mailer } from './mailer.js';
import { createLiveMoodIndex, type LiveMoodIndex } from './mood-search/live-index.js';
import { createFilmCache, type FilmCache } from './nightly-sets/film-cache.js';
import type { TmdbClient } from './tmdb/client.js';

/** What an entry point or a test supplies. */
export interface ExternalDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  tmdbClient: TmdbClient;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  /** The HMAC key for stored sign-in codes, email addresses and IP addresses. */
  signInSecret: string;
  /** How many reverse proxies append to X-Forwarded-For in front of the server. */
  trustedProxyCount: number;
}

/** Adds the state that each server instance keeps in memory. */
export interface Dependencies extends ExternalDependencies {
  filmCache: FilmCache;
  providerRefresher: ProviderRefresher;
  moodIndex: LiveMoodIndex;
}

export function createDependencies(external: ExternalDependencies): Dependencies {
  return {
    ...external,
    filmCache: createFilmCache(external.pool),
    providerRefresher: createProviderRefresher(external),
    moodIndex: createLiveMoodIndex(external),
  };
}
