import { executeStatement, queryRow, type Database } from '../db/query.js';

interface SyncCounters {
  revision: number;
  activeCount: number;
}

/** Returns the collection's counters and, in the same round trip, which of `filmIds` exist. */
export function getSyncState(
  db: Database,
  userId: string,
  collectionName: string,
  filmIds: number[],
) {
  return queryRow<SyncCounters & { knownFilmIds: number[] }>(
    db,
    `SELECT coalesce(max(revision), 0) AS revision,
            coalesce(max(active_count), 0) AS "activeCount",
            array(SELECT tmdb_id FROM films WHERE tmdb_id = ANY($3)) AS "knownFilmIds"
     FROM sync_counters
     WHERE user_id = $1 AND collection = $2`,
    [userId, collectionName, filmIds],
  );
}

export async function upsertSyncCounters(
  db: Database,
  userId: string,
  collectionName: string,
  { revision, activeCount }: SyncCounters,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO sync_counters (user_id, collection, revision, active_count) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, collection) DO UPDATE SET revision = $3, active_count = $4`,
    [userId, collectionName, revision, activeCount],
  );
}
