import pMap from 'p-map';

import { findUnknownFilmIds } from '../films/queries.js';
import { refreshFilmDetails, type RefreshDependencies } from '../films/refresh.js';

// Also bounds how many of a job's calls are ahead of an API request's in the rate limit's queue.
const CONCURRENCY = 8;
const MAX_CONSECUTIVE_FAILURE_COUNT = 16;

/**
 * Runs `refreshFilm` for each film. A film that fails is logged and left for the next run. A series
 * of failures indicates an outage and rejects, so that the job is retried later.
 */
export async function refreshFilms(
  dependencies: RefreshDependencies,
  tmdbIds: number[],
  refreshFilm: (dependencies: RefreshDependencies, tmdbId: number) => Promise<void>,
): Promise<void> {
  let consecutiveFailureCount = 0;

  async function tryRefreshFilm(tmdbId: number): Promise<void> {
    try {
      await refreshFilm(dependencies, tmdbId);
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        throw error;
      }
      dependencies.logger.warn({ err: error, tmdbId }, 'film refresh failed');
    }
  }

  await pMap(tmdbIds, tryRefreshFilm, { concurrency: CONCURRENCY });
}

/** Loads those of `tmdbIds` that are not stored yet. */
export async function loadMissingFilms(
  dependencies: RefreshDependencies,
  tmdbIds: number[],
): Promise<void> {
  const missingIds = await findUnknownFilmIds(dependencies.pool, tmdbIds);
  await refreshFilms(dependencies, missingIds, refreshFilmDetails);
}
