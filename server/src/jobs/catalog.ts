import { DateTime } from 'luxon';

import { MIN_VOTE_COUNT } from '../films/constants.js';
import { findStaleFilmIds } from '../films/queries.js';
import { refreshFilmDetails, type RefreshDependencies } from '../films/refresh.js';
import { MAX_DISCOVER_PAGE } from '../tmdb/discover.js';
import { loadMissingFilms, refreshFilms } from './refresh-films.js';

const FIRST_RELEASE_YEAR = 1870;
const FILM_MAX_AGE = { days: 30 };
const PAGES_PER_LOG_ENTRY = 50;

const CATALOG_QUERY = { minVoteCount: MIN_VOTE_COUNT, sortBy: 'primary_release_date.asc' } as const;

interface YearRange {
  fromYear: number;
  toYear: number;
}

/**
 * The daily job: stores every TMDB film with enough votes, and refetches films by age. It requests
 * only missing and stale films, so a run after a crash resumes without a checkpoint.
 */
export async function refreshCatalog(dependencies: RefreshDependencies): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const now = DateTime.fromJSDate(clock.now(), { zone: 'utc' });
  await loadYears(dependencies, { fromYear: FIRST_RELEASE_YEAR, toYear: now.year + 1 });

  const staleFilmIds = await findStaleFilmIds(pool, now.minus(FILM_MAX_AGE).toJSDate());
  await refreshFilms(dependencies, staleFilmIds, refreshFilmDetails);
  logger.info({ staleFilmCount: staleFilmIds.length }, 'catalog refreshed');
}

/** Halves `years` until its films fit within TMDB's page limit. */
async function loadYears(dependencies: RefreshDependencies, years: YearRange): Promise<void> {
  const { fromYear, toYear } = years;
  const query = { ...CATALOG_QUERY, ...years };
  const { pageCount } = await dependencies.tmdbClient.discoverFilms(query, 1);
  if (pageCount > MAX_DISCOVER_PAGE && fromYear < toYear) {
    const middleYear = Math.floor((fromYear + toYear) / 2);
    await loadYears(dependencies, { fromYear: middleYear + 1, toYear });
    await loadYears(dependencies, { fromYear, toYear: middleYear });
  } else {
    await loadPages(dependencies, years, Math.min(pageCount, MAX_DISCOVER_PAGE));
  }
}

async function loadPages(
  dependencies: RefreshDependencies,
  years: YearRange,
  pageCount: number,
): Promise<void> {
  const { tmdbClient, logger } = dependencies;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const { filmIds } = await tmdbClient.discoverFilms({ ...CATALOG_QUERY, ...years }, pageNumber);
    await loadMissingFilms(dependencies, filmIds);
    if (pageNumber % PAGES_PER_LOG_ENTRY === 0) {
      logger.info({ ...years, pageNumber, pageCount }, 'catalog pages loaded');
    }
  }
}
