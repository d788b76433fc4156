import type { Database } from '../db/query.js';
import { ApiError } from '../http/errors.js';
import type { Theme } from '../themes/theme.js';
import type { User } from '../users/schemas.js';
import { findFallbackFilms, findThemeCandidates } from './candidate-queries.js';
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

/**
 * Selects the films of the theme scheduled for `dateKey`, or of the next theme that has enough
 * films for the user's filters. Reads only PostgreSQL, so it works during a TMDB outage.
 */
export async function selectThemeAndFilms(
  db: Database,
  user: User,
  dateKey: string,
): Promise<FilmSelection & { themeId: string }> {
  const { adjacentThemeIds, ...history } = await findSelectionHistory(db, user.id, dateKey);
  const options = { ...history, seed: `${user.id}:${dateKey}` };
  const themes = listThemesFrom(dateKey).filter(theme => !adjacentThemeIds.includes(theme.id));

  for (const theme of themes) {
    const selection = await selectThemeFilms(db, user, theme, options);
    if (selection) {
      return { themeId: theme.id, ...selection };
    }
  }
  const message = `no theme has ${SET_FILM_COUNT} films to offer on dateKey ${dateKey}`;
  throw new ApiError(hasFilters(user) ? 'no_matching_films' : 'film_data_unavailable', message);
}

async function selectThemeFilms(
  db: Database,
  user: User,
  theme: Theme,
  options: SelectionOptions,
): Promise<FilmSelection | undefined> {
  const applyFilters = (films: Candidate[]) => films.filter(film => matchesFilters(film, user));

  const candidates = applyFilters(await findThemeCandidates(db, theme, user));
  if (candidates.length < SET_FILM_COUNT) {
    return undefined;
  }
  const fallbackFilms = needsFallbackFilms(candidates, options)
    ? applyFilters(await findFallbackFilms(db, theme, user))
    : [];
  const selection = selectNightlyFilms(candidates, fallbackFilms, options);
  return selection.filmIds.length === SET_FILM_COUNT ? selection : undefined;
}
