import { executeStatement, queryRows, type Database } from '../db/query.js';
import { FILM_SUMMARY_JSON } from '../films/queries.js';
import type { Revisioned } from '../sync/collection.js';
import type { SavedFilm, SavedFilmChange } from './schemas.js';

const SAVED_FILM_COLUMNS = `
  id,
  user_id AS "userId",
  film_id AS "filmId",
  source,
  saved_at AS "savedAt",
  watched,
  updated_at AS "updatedAt",
  deleted_at AS "deletedAt",
  (SELECT ${FILM_SUMMARY_JSON} FROM films WHERE tmdb_id = film_id) AS film`;

export function findSavedFilms(
  db: Database,
  userId: string,
  filmIds: number[],
): Promise<SavedFilm[]> {
  return queryRows<SavedFilm>(
    db,
    `SELECT ${SAVED_FILM_COLUMNS} FROM saved_films WHERE user_id = $1 AND film_id = ANY($2)`,
    [userId, filmIds],
  );
}

export async function listSavedFilmsAfter(
  db: Database,
  userId: string,
  cursor: number,
  limit: number | null,
): Promise<Revisioned<SavedFilm>[]> {
  const rows = await queryRows<SavedFilm & { revision: number }>(
    db,
    `SELECT revision, ${SAVED_FILM_COLUMNS}
     FROM saved_films
     WHERE user_id = $1 AND revision > $2
     ORDER BY revision
     LIMIT $3`,
    [userId, cursor, limit],
  );
  return rows.map(({ revision, ...row }) => ({ revision, row }));
}

export async function upsertSavedFilms(
  db: Database,
  userId: string,
  changes: (SavedFilmChange & { revision: number })[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO saved_films
       (user_id, film_id, source, saved_at, watched, updated_at, deleted_at, revision)
     SELECT $1, change.*
     FROM json_to_recordset($2) AS change (
       "filmId" integer, source text, "savedAt" timestamptz, watched boolean,
       "updatedAt" timestamptz, "deletedAt" timestamptz, revision bigint
     )
     ON CONFLICT (user_id, film_id) DO UPDATE
     SET source = excluded.source, saved_at = excluded.saved_at, watched = excluded.watched,
         updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
         revision = excluded.revision`,
    [userId, JSON.stringify(changes)],
  );
}
