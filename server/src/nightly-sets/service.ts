import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../users/schemas.js';
import { listAllFilmIds } from './bracket.js';
import { listCurrentDateKeys } from './date-key.js';
import type { FilmCache } from './film-cache.js';
import { buildPreferencesKey, matchesFilters } from './preferences.js';
import type { StoredSet } from './queries.js';
import { buildSetResponse } from './response.js';
import type { NightlySet } from './schemas.js';
import { selectThemeAndFilms } from './selection-service.js';
import { updateSet } from './update-set.js';

/** Also rebuilds a current set that has no picks and no longer fits the user's preferences. */
export async function getOrCreateNightlySet(
  { pool, clock, filmCache }: Pick<Dependencies, 'pool' | 'clock' | 'filmCache'>,
  user: User,
  dateKey: string,
): Promise<NightlySet> {
  const now = clock.now();
  const set = await updateSet(pool, { userId: user.id, dateKey }, now, async storedSet => {
    if (storedSet && !(await needsRebuild(filmCache, storedSet, user, now))) {
      return storedSet.content;
    }
    validateCurrentDateKey(dateKey, now);
    return {
      ...(await selectThemeAndFilms({ pool, filmCache }, user, dateKey)),
      preferencesKey: buildPreferencesKey(user),
      picks: [],
      // A rebuild during a replay grants no second replay and keeps the best game.
      replayCount: storedSet?.content.replayCount ?? 0,
      spotlightRounds: storedSet?.content.spotlightRounds ?? [],
      updatedAt: null,
    };
  });
  return buildSetResponse(filmCache, set);
}

async function needsRebuild(
  filmCache: FilmCache,
  { dateKey, content }: StoredSet,
  user: User,
  now: Date,
): Promise<boolean> {
  if (content.picks.length > 0) {
    return false;
  }
  // The key alone does not suffice: a device can upload films that predate the filters.
  const films = await filmCache.getFilms(listAllFilmIds(content));
  const fitsPreferences =
    content.preferencesKey === buildPreferencesKey(user) &&
    films.every(film => matchesFilters(film, user));
  return !fitsPreferences && listCurrentDateKeys(now).includes(dateKey);
}

function validateCurrentDateKey(dateKey: string, now: Date): void {
  const currentDateKeys = listCurrentDateKeys(now);
  if (!currentDateKeys.includes(dateKey)) {
    throw new ApiError(
      'date_key_out_of_range',
      `dateKey ${dateKey} is not one of ${currentDateKeys.join(', ')}`,
    );
  }
}
