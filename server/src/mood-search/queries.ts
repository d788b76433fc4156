import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query.js';
import { FILM_SUMMARY_JSON } from '../films/queries.js';
import type { SearchUsage } from './quota.js';
import type { MoodSearch } from './schemas.js';

const SEARCH_COLUMNS = `
  id,
  user_id AS "userId",
  query,
  result_film_ids AS "resultFilmIds",
  reasons,
  created_at AS "createdAt",
  (
    SELECT json_agg(${FILM_SUMMARY_JSON} ORDER BY result.rank)
    FROM unnest(result_film_ids) WITH ORDINALITY AS result (film_id, rank)
    JOIN films ON films.tmdb_id = result.film_id
  ) AS films`;

export function findSearch(
  db: Database,
  userId: string,
  id: string,
): Promise<MoodSearch | undefined> {
  return queryOptionalRow<MoodSearch>(
    db,
    `SELECT ${SEARCH_COLUMNS} FROM mood_searches WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
}

export function findLatestSearches(
  db: Database,
  userId: string,
  maxCount: number,
): Promise<MoodSearch[]> {
  return queryRows<MoodSearch>(
    db,
    `SELECT ${SEARCH_COLUMNS} FROM mood_searches
     WHERE user_id = $1
     ORDER BY sequence_number DESC
     LIMIT $2`,
    [userId, maxCount],
  );
}

export function getSearchUsage(db: Database, userId: string): Promise<SearchUsage> {
  return queryRow<SearchUsage>(
    db,
    `SELECT
       (SELECT max(quota_resets_at) FROM mood_searches WHERE user_id = $1) AS "freeResetsAt",
       ARRAY(
         SELECT format_timestamp(created_at) FROM mood_searches
         WHERE user_id = $1 AND quota_resets_at IS NULL
         ORDER BY created_at DESC
       ) AS "proSearchTimes"`,
    [userId],
  );
}

export function insertSearch(
  db: Database,
  search: Omit<MoodSearch, 'films'>,
  quotaResetsAt: Date | null,
): Promise<MoodSearch> {
  return queryRow<MoodSearch>(
    db,
    `INSERT INTO mood_searches
       (user_id, id, query, result_film_ids, reasons, created_at, quota_resets_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${SEARCH_COLUMNS}`,
    [
      search.userId,
      search.id,
      search.query,
      search.resultFilmIds,
      search.reasons,
      search.createdAt,
      quotaResetsAt,
    ],
  );
}

export async function deleteOldSearches(
  db: Database,
  userId: string,
  retainedCount: number,
): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM mood_searches
     WHERE user_id = $1 AND id IN (
       SELECT id FROM mood_searches WHERE user_id = $1 ORDER BY sequence_number DESC OFFSET $2
     )`,
    [userId, retainedCount],
  );
}
