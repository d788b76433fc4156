import { difference } from 'lodash-es';

import { clampTimestamp } from '../clock.js';
import type { Database } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';
import { findUnknownFilmIds } from '../films/queries.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../users/schemas.js';
import { listAllFilmIds } from './bracket.js';
import { isUploadableDateKey } from './date-key.js';
import { mergeProgress } from './merge-progress.js';
import { buildPreferencesKey } from './preferences.js';
import type { StoredSet } from './queries.js';
import { buildSetResponse } from './response.js';
import type { NightlySet, Progress } from './schemas.js';
import { findTheme } from './theme-rotation.js';
import { updateSet } from './update-set.js';
import { validateProgress } from './validate-progress.js';

/** Merges a device's version of a night into the stored set, which is created if it is missing. */
export async function storeProgress(
  { pool, clock, filmCache }: Pick<Dependencies, 'pool' | 'clock' | 'filmCache'>,
  user: User,
  dateKey: string,
  progress: Progress,
): Promise<NightlySet> {
  validateProgress(progress);
  const now = clock.now();
  const set = await updateSet(pool, { userId: user.id, dateKey }, now, async storedSet => {
    if (!storedSet && !isUploadableDateKey(dateKey, now)) {
      throw new ApiError(
        'date_key_out_of_range',
        `dateKey ${dateKey} is too far from the server time ${now.toISOString()}`,
      );
    }
    await validateReferences(pool, progress, storedSet);
    return mergeProgress(storedSet?.content, {
      ...clampTimestamps(progress, now),
      preferencesKey: inferPreferencesKey(progress, storedSet, user),
    });
  });
  return buildSetResponse(filmCache, set);
}

function findAddedFilmIds(progress: Progress, storedSet: StoredSet | undefined): number[] {
  const storedFilmIds = storedSet ? listAllFilmIds(storedSet.content) : [];
  return difference(listAllFilmIds(progress), storedFilmIds);
}

/** Checks only what differs from `storedSet`, so that an ordinary pick costs no query. */
async function validateReferences(
  db: Database,
  progress: Progress,
  storedSet: StoredSet | undefined,
): Promise<void> {
  if (progress.themeId !== storedSet?.content.themeId && !findTheme(progress.themeId)) {
    throw new ApiError('invalid_progress', `themeId: no theme has id "${progress.themeId}"`);
  }
  const addedFilmIds = findAddedFilmIds(progress, storedSet);
  const unknownFilmIds = addedFilmIds.length > 0 ? await findUnknownFilmIds(db, addedFilmIds) : [];
  if (unknownFilmIds.length > 0) {
    throw new ApiError(
      'invalid_progress',
      `filmIds, alternateFilmIds: no film has tmdbId ${unknownFilmIds.join(' or ')}`,
    );
  }
}

/** Devices do not say which preferences their films were selected for. */
function inferPreferencesKey(
  progress: Progress,
  storedSet: StoredSet | undefined,
  user: User,
): string | null {
  if (!storedSet) {
    return buildPreferencesKey(user);
  }
  // If the user has not changed `storedSet`, added films come from another selection, such as the
  // one before a rebuild. Otherwise they come from undoing "Seen it".
  const isOtherSelection =
    storedSet.content.updatedAt === null && findAddedFilmIds(progress, storedSet).length > 0;
  return isOtherSelection ? null : storedSet.content.preferencesKey;
}

function clampTimestamps(progress: Progress, now: Date): Progress {
  return {
    ...progress,
    picks: progress.picks.map(pick => ({ ...pick, chosenAt: clampTimestamp(pick.chosenAt, now) })),
    updatedAt: progress.updatedAt && clampTimestamp(progress.updatedAt, now),
  };
}
