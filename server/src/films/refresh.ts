import type { Clock } from '../clock.js';
import type { Pool } from '../db/pool.js';
import type { Logger } from '../logger.js';
import type { TmdbClient } from '../tmdb/client.js';
import { replaceOffers } from './provider-queries.js';
import { markFilmNotFound, upsertFilm } from './queries.js';

export interface RefreshDependencies {
  pool: Pool;
  tmdbClient: TmdbClient;
  clock: Clock;
  logger: Logger;
}

export async function refreshFilmDetails(
  { pool, tmdbClient, clock }: RefreshDependencies,
  tmdbId: number,
): Promise<void> {
  const film = await tmdbClient.getFilmDetails(tmdbId);
  if (film) {
    await upsertFilm(pool, film, clock.now());
  } else {
    await markFilmNotFound(pool, tmdbId, clock.now());
  }
}

export async function refreshFilmOffers(
  { pool, tmdbClient, clock }: RefreshDependencies,
  tmdbId: number,
): Promise<void> {
  const offers = await tmdbClient.getFilmOffers(tmdbId);
  await replaceOffers(pool, tmdbId, offers ?? [], clock.now());
}
