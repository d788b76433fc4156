import { sortBy, uniqBy } from 'lodash-es';

import type { Rejection, SyncChange } from './schemas.js';

interface StoredState {
  storedRows: SyncChange[];
  knownFilmIds: number[];
  activeCount: number;
  maxActiveCount: number;
}

interface Resolution<Change> {
  acceptedChanges: Change[];
  rejections: Rejection[];
  /** The number of rows that are not tombstones once `acceptedChanges` are stored. */
  activeCount: number;
}

const getUpdateTime = (change: SyncChange) => Date.parse(change.updatedAt);
const countActive = (change: SyncChange | undefined) => (change?.deletedAt === null ? 1 : 0);

/** Decides which changes to store. The newer updatedAt wins, and the submitted change on a tie. */
export function resolveChanges<Change extends SyncChange>(
  changes: Change[],
  state: StoredState,
): Resolution<Change> {
  const storedRowsByFilmId = new Map(state.storedRows.map(row => [row.filmId, row]));
  const knownFilmIds = new Set(state.knownFilmIds);
  const acceptedChanges: Change[] = [];
  const rejections: Rejection[] = [];
  let { activeCount } = state;

  // Deletions go first, so that a full list accepts the additions that replace them.
  for (const change of sortBy(selectNewestPerFilm(changes), countActive)) {
    const { filmId } = change;
    const storedRow = storedRowsByFilmId.get(filmId);
    if (storedRow && getUpdateTime(storedRow) > getUpdateTime(change)) {
      continue;
    }
    const addedCount = countActive(change) - countActive(storedRow);
    if (!knownFilmIds.has(filmId)) {
      rejections.push({ filmId, code: 'film_not_found' });
    } else if (addedCount > 0 && activeCount >= state.maxActiveCount) {
      rejections.push({ filmId, code: 'limit_reached' });
    } else {
      acceptedChanges.push(change);
      activeCount += addedCount;
    }
  }
  return { acceptedChanges, rejections, activeCount };
}

function selectNewestPerFilm<Change extends SyncChange>(changes: Change[]): Change[] {
  return uniqBy(sortBy(changes, getUpdateTime).toReversed(), 'filmId').toReversed();
}
