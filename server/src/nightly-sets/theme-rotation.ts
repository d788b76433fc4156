import { MIN_VOTE_COUNT } from '../films/constants.js';
import type { Theme } from '../themes/theme.js';
import { THEMES } from '../themes/themes.js';
import { countDaysSinceEpoch } from './date-key.js';

/** Returns every theme in rotation order, starting with the one scheduled for `dateKey`. */
export function listThemesFrom(dateKey: string): Theme[] {
  const scheduledIndex = countDaysSinceEpoch(dateKey) % THEMES.length;
  return [...THEMES.slice(scheduledIndex), ...THEMES.slice(0, scheduledIndex)];
}

export function findTheme(themeId: string): Theme | undefined {
  return THEMES.find(theme => theme.id === themeId);
}

/** Falls back to a generic theme, because another release of the server may have stored the id. */
export function getStoredTheme(themeId: string): Theme {
  return (
    findTheme(themeId) ?? {
      id: themeId,
      title: 'Film night',
      blurb: 'Four films, three choices, one winner.',
      discoverParams: { minVoteCount: MIN_VOTE_COUNT, sortBy: 'vote_count.desc' },
    }
  );
}
