import { executeStatement, queryRows, type Database } from '../db/query.js';
import type { Revisioned } from '../sync/collection.js';
import type { SeenFilm } from './schemas.js';

const SEEN_FILM_COLUMNS =
  'film_id AS "filmId", updated_at AS "updatedAt", deleted_at AS "deletedAt"';

export function findSeenFilms(
  db: Database,
  userId: string,
  filmIds: number[],
): Promise<SeenFilm[]> {
  return queryRows<SeenFilm>(
    db,
    `SELECT ${SEEN_FILM_COLUMNS} FROM seen_films WHERE user_id = $1 AND film_id = ANY($2)`,
    [userId, filmIds],
  );
}

export async function listSeenFilmsAfter(
  db: Database,
  userId: string,
  cursor: number,
  limit: number | null,
): Promise<Revisioned<SeenFilm>[]> {
  const rows = await queryRows<SeenFilm & { revision: number }>(
    db,
    `SELECT revision, ${SEEN_FILM_COLUMNS}
     FROM seen_films
     WHERE user_id = $1 AND revision > $2
     ORDER BY revision
     LIMIT $3`,
    [userId, cursor, limit],
  );
  return rows.map(({ revision, ...row }) => ({ revision, row }));
}

export async function upsertSeenFilms(
  db: Database,
  userId: string,
  changes: (SeenFilm & { revision: number })[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO seen_films (user_id, film_id, updated_at, deleted_at, revision)
     SELECT $1, change.*
     FROM json_to_recordset($2) AS change (
       "filmId" integer, "updatedAt" timestamptz, "deletedAt" timestamptz, revision bigint
     )
     ON CONFLICT (user_id, film_id) DO UPDATE
     SET updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
         revision = excluded.revision`,
    [userId, JSON.stringify(changes)],
  );
}
