import { buildMatchups, getSetState, listAllFilmIds } from './bracket.js';
import type { FilmCache } from './film-cache.js';
import type { StoredSet } from './queries.js';
import type { NightlySet } from './schemas.js';
import { buildSpotlightRounds } from './spotlight.js';
import { getStoredTheme } from './theme-rotation.js';

export async function buildSetResponse(
  filmCache: FilmCache,
  storedSet: StoredSet,
): Promise<NightlySet> {
  const { id, userId, dateKey, createdAt, content } = storedSet;
  const addSetId = <Round>(round: Round) => ({ setId: id, ...round });
  return {
    id,
    userId,
    dateKey,
    themeId: content.themeId,
    theme: getStoredTheme(content.themeId),
    filmIds: content.filmIds,
    alternateFilmIds: content.alternateFilmIds,
    films: await filmCache.getFilms(listAllFilmIds(content)),
    state: getSetState(content),
    matchups: buildMatchups(content).map(addSetId),
    replayCount: content.replayCount,
    spotlightRounds: buildSpotlightRounds(content.spotlightRounds).map(addSetId),
    createdAt,
    updatedAt: content.updatedAt,
  };
}
