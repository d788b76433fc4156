import { DateTime } from 'luxon';

import { MIN_VOTE_COUNT } from '../films/constants.js';
import { findFilmIdsWithStaleOffers, replaceProviders } from '../films/provider-queries.js';
import { refreshFilmOffers, type RefreshDependencies } from '../films/refresh.js';
import { hasThemeCandidates, replaceThemeCandidates } from '../nightly-sets/candidate-queries.js';
import { listCurrentDateKeys } from '../nightly-sets/date-key.js';
import { listThemesFrom } from '../nightly-sets/theme-rotation.js';
import type { Theme } from '../themes/theme.js';
import { THEMES } from '../themes/themes.js';
import type { TmdbClient } from '../tmdb/client.js';
import { loadMissingFilms, refreshFilms } from './refresh-films.js';

// 300 candidates, at 20 a page.
const MAX_PAGE_COUNT = 15;

// Below the job's daily interval, so each run renews the lists and a retry skips the renewed ones.
const OFFERS_MAX_AGE = { hours: 12 };

/** The daily job: stores every theme's candidates, with their details and provider lists. */
export function refreshThemeCandidates(dependencies: RefreshDependencies): Promise<void> {
  return refreshThemes(dependencies, THEMES);
}

/** On an empty database, loads the themes that users can request now. */
export async function loadInitialCandidates(dependencies: RefreshDependencies): Promise<void> {
  if (await hasThemeCandidates(dependencies.pool)) {
    return;
  }
  const dateKeys = listCurrentDateKeys(dependencies.clock.now());
  const scheduledThemes = dateKeys.flatMap(dateKey => listThemesFrom(dateKey).slice(0, 1));
  await refreshThemes(dependencies, scheduledThemes);
}

async function refreshThemes(
  dependencies: RefreshDependencies,
  themes: readonly Theme[],
): Promise<void> {
  const { pool, tmdbClient, clock, logger } = dependencies;
  for (const theme of themes) {
    await refreshTheme(dependencies, theme);
  }
  await replaceProviders(pool, await tmdbClient.listProviders(), clock.now());
  logger.info({ themeCount: themes.length }, 'theme candidates refreshed');
}

async function refreshTheme(dependencies: RefreshDependencies, theme: Theme): Promise<void> {
  const { pool, tmdbClient, clock, logger } = dependencies;
  const filmIds = await discoverThemeFilmIds(tmdbClient, theme);
  if (filmIds.length === 0) {
    logger.warn({ themeId: theme.id }, 'TMDB found no films; keeping the stored candidates');
    return;
  }
  await loadMissingFilms(dependencies, filmIds);

  const cutoff = DateTime.fromJSDate(clock.now()).minus(OFFERS_MAX_AGE).toJSDate();
  const staleFilmIds = await findFilmIdsWithStaleOffers(pool, filmIds, cutoff);
  await refreshFilms(dependencies, staleFilmIds, refreshFilmOffers);

  await replaceThemeCandidates(pool, theme.id, filmIds);
}

async function discoverThemeFilmIds(
  tmdbClient: TmdbClient,
  { discoverParams }: Theme,
): Promise<number[]> {
  const minVoteCount = Math.max(discoverParams.minVoteCount, MIN_VOTE_COUNT);
  const filmIds: number[] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    const page = await tmdbClient.discoverFilms({ ...discoverParams, minVoteCount }, pageNumber);
    filmIds.push(...page.filmIds);
    if (pageNumber >= page.pageCount) {
      break;
    }
  }
  return filmIds;
}
