import { buildMatchups, getSetState } from './bracket.js';
import type { StoredSet } from './queries.js';
import type { NightlySet } from './schemas.js';
import { buildSpotlightRounds } from './spotlight.js';
import { getStoredTheme } from './theme-rotation.js';

export function buildSetResponse(storedSet: StoredSet): NightlySet {
  const { id, userId, dateKey, films, createdAt, content } = storedSet;
  const addSetId = <Round>(round: Round) => ({ setId: id, ...round });
  return {
    id,
    userId,
    dateKey,
    themeId: content.themeId,
    theme: getStoredTheme(content.themeId),
    filmIds: content.filmIds,
    alternateFilmIds: content.alternateFilmIds,
    films,
    state: getSetState(content),
    matchups: buildMatchups(content).map(addSetId),
    replayCount: content.replayCount,
    spotlightRounds: buildSpotlightRounds(content.spotlightRounds).map(addSetId),
    createdAt,
    updatedAt: content.updatedAt,
  };
}
