import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Theme } from '../themes/theme.js';
import type { User } from '../users/schemas.js';
import { findFallbackFilms } from './candidate-queries.js';
import { SET_FILM_COUNT } from './constants.js';
import { findSelectionHistory } from './history-queries.js';
import { hasFilters, matchesFilters } from './preferences.js';
import {
  needsFallbackFilms,
  selectNightlyFilms,
  type Candidate,
  type FilmSelection,
  type SelectionOptions,
} from './select-films.js';
import { listThemesFrom } from './theme-rotation.js';

type SelectionDependencies = Pick<Dependencies, 'pool' | 'filmCache'>;

interface ThemeRequest extends SelectionDependencies {
  user: User;
  theme: Theme;
  options: SelectionOptions;
}

/**
 * Selects the films of the theme scheduled for `dateKey`, or of the next theme that has enough
 * films for the user's filters. Reads only stored data, so it works during a TMDB outage.
 */
export async function selectThemeAndFilms(
  { pool, filmCache }: SelectionDependencies,
  user: User,
  dateKey: string,
): Promise<FilmSelection & { themeId: string }> {
  const { adjacentThemeIds, ...history } = await findSelectionHistory(pool, user.id, dateKey);
  const options = {
    ...history,
    subscribedProviderIds: user.subscribedProviderIds,
    seed: `${user.id}:${dateKey}`,
  };
  const themes = listThemesFrom(dateKey).filter(theme => !adjacentThemeIds.includes(theme.id));

  // With filters, a later theme's own candidates fit better than this theme's fallback films.
  const passes = hasFilters(user)
    ? [selectFreshCandidates, selectWithFallback]
    : [selectWithFallback];
  for (const selectFilms of passes) {
    for (const theme of themes) {
      const selection = await selectFilms({ pool, filmCache, user, theme, options });
      if (selection?.filmIds.length === SET_FILM_COUNT) {
        return { themeId: theme.id, ...selection };
      }
    }
  }
  const message = `no theme has ${SET_FILM_COUNT} films to offer on dateKey ${dateKey}`;
  throw new ApiError(hasFilters(user) ? 'no_matching_films' : 'film_data_unavailable', message);
}

async function selectFreshCandidates(request: ThemeRequest): Promise<FilmSelection | undefined> {
  const candidates = await findMatchingCandidates(request);
  return needsFallbackFilms(candidates, request.options)
    ? undefined
    : selectNightlyFilms(candidates, [], request.options);
}

async function selectWithFallback(request: ThemeRequest): Promise<FilmSelection | undefined> {
  const candidates = await findMatchingCandidates(request);
  // The theme is not loaded yet, or the filters rule it out.
  if (candidates.length < SET_FILM_COUNT) {
    return undefined;
  }
  const fallbackFilms = needsFallbackFilms(candidates, request.options)
    ? await findMatchingFallbackFilms(request)
    : [];
  return selectNightlyFilms(candidates, fallbackFilms, request.options);
}

async function findMatchingCandidates({
  filmCache,
  user,
  theme,
}: ThemeRequest): Promise<Candidate[]> {
  const films = await filmCache.getThemeCandidates(theme, user.country);
  return films.filter(film => matchesFilters(film, user));
}

async function findMatchingFallbackFilms({
  pool,
  user,
  theme,
}: ThemeRequest): Promise<Candidate[]> {
  const films = await findFallbackFilms(pool, theme, user.country);
  return films.filter(film => matchesFilters(film, user));
}
