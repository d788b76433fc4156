import { createBatchedQuery } from '../db/batched-query.js';
import { queryOptionalRow, queryRows, type Database } from '../db/query.js';
import { buildMatchups, getSetState } from './bracket.js';
import { BRACKET_ROUND_COUNT } from './constants.js';
import type { Progress } from './schemas.js';
import { buildSpotlightRounds } from './spotlight.js';

export interface SetKey {
  userId: string;
  dateKey: string;
}

/** The part of a set that a write replaces. */
export interface SetContent extends Progress {
  /** Identifies the preferences that the films were selected for; null if they are unknown. */
  preferencesKey: string | null;
}

interface SetRow extends SetKey {
  id: string;
  version: number;
  createdAt: string;
}

export interface StoredSet extends SetRow {
  content: SetContent;
}

const SET_COLUMNS = `
  id, user_id AS "userId", date_key AS "dateKey", version,
  format_timestamp(created_at) AS "createdAt"`;

const SELECT_STORED_SETS = `
  SELECT ${SET_COLUMNS}, json_build_object(
    'themeId', theme_id,
    'filmIds', film_ids,
    'alternateFilmIds', alternate_film_ids,
    'picks', ARRAY(
      SELECT json_build_object(
        'chosenFilmId', chosen_film_id, 'chosenAt', format_timestamp(chosen_at)
      )
      FROM matchups WHERE set_id = nightly_sets.id ORDER BY round
    ),
    'replayCount', replay_count,
    'spotlightRounds', ARRAY(
      SELECT json_build_object(
        'targetFilmId', target_film_id, 'widened', widened, 'answerFilmId', answer_film_id
      )
      FROM spotlight_rounds WHERE set_id = nightly_sets.id ORDER BY round
    ),
    'updatedAt', format_timestamp(updated_at),
    'preferencesKey', preferences_key
  ) AS content
  FROM nightly_sets`;

const querySet = createBatchedQuery<StoredSet>(`
  SELECT ordinality, to_json(stored_sets) AS result
  FROM unnest($1::uuid[], $2::date[]) WITH ORDINALITY AS batch ("userId", "dateKey")
  JOIN (${SELECT_STORED_SETS}) AS stored_sets USING ("userId", "dateKey")`);

// One statement, so the set and its rounds change atomically in one round trip. If the version
// check fails, `written` is empty and the other CTEs do nothing.
const WRITE_SET = `
  WITH written AS (
    INSERT INTO nightly_sets (
      user_id, date_key, created_at, theme_id, film_ids, alternate_film_ids, state, replay_count,
      preferences_key, updated_at, winner_genre_ids
    )
    VALUES (
      $1, $2, $4, $5, $6, $7, $8, $9, $10, $11, (SELECT genre_ids FROM films WHERE tmdb_id = $14)
    )
    ON CONFLICT (user_id, date_key) DO UPDATE
    SET theme_id = $5, film_ids = $6, alternate_film_ids = $7, state = $8, replay_count = $9,
        preferences_key = $10, updated_at = $11, winner_genre_ids = excluded.winner_genre_ids,
        version = nightly_sets.version + 1
    WHERE nightly_sets.version = $3
    RETURNING *
  ), removed_matchups AS (
    DELETE FROM matchups
    WHERE set_id = (SELECT id FROM written) AND round > json_array_length($12)
  ), written_matchups AS (
    INSERT INTO matchups (set_id, round, left_film_id, right_film_id, chosen_film_id, chosen_at)
    SELECT written.id, played.*
    FROM written, json_to_recordset($12) AS played (
      round integer, "leftFilmId" integer, "rightFilmId" integer, "chosenFilmId" integer,
      "chosenAt" timestamptz
    )
    ON CONFLICT (set_id, round) DO UPDATE
    SET left_film_id = excluded.left_film_id, right_film_id = excluded.right_film_id,
        chosen_film_id = excluded.chosen_film_id, chosen_at = excluded.chosen_at
  ), written_spotlight_rounds AS (
    INSERT INTO spotlight_rounds (set_id, round, target_film_id, widened, answer_film_id, points)
    SELECT written.id, played.*
    FROM written, json_to_recordset($13) AS played (
      round integer, "targetFilmId" integer, widened boolean, "answerFilmId" integer, points integer
    )
    ON CONFLICT (set_id, round) DO UPDATE
    SET target_film_id = excluded.target_film_id, widened = excluded.widened,
        answer_film_id = excluded.answer_film_id, points = excluded.points
  )
  SELECT ${SET_COLUMNS} FROM written`;

export function findSet(db: Database, { userId, dateKey }: SetKey): Promise<StoredSet | undefined> {
  return querySet(db, [userId, dateKey]);
}

export function findUserSets(db: Database, userId: string): Promise<StoredSet[]> {
  return queryRows<StoredSet>(db, `${SELECT_STORED_SETS} WHERE user_id = $1`, [userId]);
}

interface SetWrite extends SetKey {
  /** The version that `content` was derived from; undefined for a new set. */
  expectedVersion: number | undefined;
  /** Ignored if the set exists. */
  createdAt: Date;
  content: SetContent;
}

/** Writes nothing and resolves to undefined if the stored version is not `expectedVersion`. */
export async function writeSet(
  db: Database,
  { userId, dateKey, expectedVersion, createdAt, content }: SetWrite,
): Promise<StoredSet | undefined> {
  const playedMatchups = buildMatchups(content).slice(0, content.picks.length);
  const row = await queryOptionalRow<SetRow>(db, WRITE_SET, [
    userId,
    dateKey,
    expectedVersion,
    createdAt,
    content.themeId,
    content.filmIds,
    content.alternateFilmIds,
    getSetState(content),
    content.replayCount,
    content.preferencesKey,
    content.updatedAt,
    JSON.stringify(playedMatchups),
    JSON.stringify(buildSpotlightRounds(content.spotlightRounds)),
    content.picks[BRACKET_ROUND_COUNT - 1]?.chosenFilmId,
  ]);
  return row && { ...row, content };
}
