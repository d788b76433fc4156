import assert from 'node:assert';

import { createBatchedQuery } from '../db/batched-query.js';
import { queryRows, type Database } from '../db/query.js';
import { FILM_SUMMARY_JSON } from '../films/queries.js';
import { BRACKET_ROUND_COUNT, REPEAT_WINDOW_DAYS } from './constants.js';
import type { HistoryEntry } from './schemas.js';
import type { SelectionOptions } from './select-films.js';

interface SelectionHistory extends Omit<SelectionOptions, 'seed'> {
  /** The themes of the night before and, after travel westward, the night after. */
  adjacentThemeIds: string[];
}

interface HistoryRow extends Omit<HistoryEntry, 'themeTitle'> {
  themeId: string;
}

const WINNER_FILM_ID = `(
  SELECT chosen_film_id FROM matchups
  WHERE set_id = nightly_sets.id AND round = ${BRACKET_ROUND_COUNT}
)`;

const querySelectionHistory = createBatchedQuery<SelectionHistory>(`
  SELECT ordinality, (
    WITH other_sets AS (
      SELECT date_key, theme_id, film_ids, winner_genre_ids
      FROM nightly_sets WHERE user_id = batch.user_id AND date_key <> batch.date_key
    )
    SELECT json_build_object(
      'excludedFilmIds', ARRAY(
        -- A watched film counts as seen, also after it is deleted from the saved list.
        SELECT film_id FROM saved_films
        WHERE user_id = batch.user_id AND (deleted_at IS NULL OR watched)
        UNION ALL
        SELECT film_id FROM seen_films WHERE user_id = batch.user_id AND deleted_at IS NULL
      ),
      'recentFilmIds', ARRAY(
        SELECT unnest(film_ids) FROM other_sets
        WHERE date_key >= batch.date_key - ${REPEAT_WINDOW_DAYS}
        ORDER BY date_key
      ),
      'winnerGenreIds', ARRAY(SELECT DISTINCT unnest(winner_genre_ids) FROM other_sets),
      'adjacentThemeIds', ARRAY(
        SELECT theme_id FROM other_sets WHERE abs(date_key - batch.date_key) = 1
      )
    )
  ) AS result
  FROM unnest($1::uuid[], $2::date[]) WITH ORDINALITY AS batch (user_id, date_key)`);

export async function findSelectionHistory(
  db: Database,
  userId: string,
  dateKey: string,
): Promise<SelectionHistory> {
  const history = await querySelectionHistory(db, [userId, dateKey]);
  assert(history, `expected a selection history row for user ${userId}`);
  return history;
}

/** Returns the user's sets before the dateKey `cursor`, newest first. */
export function findHistoryRows(
  db: Database,
  userId: string,
  cursor: string | undefined,
  maxRowCount: number,
): Promise<HistoryRow[]> {
  return queryRows<HistoryRow>(
    db,
    `SELECT date_key AS "dateKey", theme_id AS "themeId", state,
            (SELECT ${FILM_SUMMARY_JSON} FROM films WHERE tmdb_id = ${WINNER_FILM_ID}) AS winner,
            (SELECT sum(points) FROM spotlight_rounds WHERE set_id = nightly_sets.id)
              AS "spotlightScore"
     FROM nightly_sets
     WHERE user_id = $1 AND date_key < coalesce($2::date, 'infinity')
     ORDER BY date_key DESC
     LIMIT $3`,
    [userId, cursor, maxRowCount],
  );
}
