import { executeStatement, type Database } from '../db/query.js';

interface RetentionBatch {
  /** Data fetched before this time is expired. */
  cutoff: Date;
  maxFilmCount: number;
}

/** Overwrites expired films with a placeholder and returns their number. */
export function eraseExpiredFilms(
  db: Database,
  { cutoff, maxFilmCount }: RetentionBatch,
  now: Date,
): Promise<number> {
  return executeStatement(
    db,
    `UPDATE films
     SET title = 'Film no longer available', original_title = '', year = NULL, overview = '',
         tagline = '', poster_path = NULL, runtime = NULL, genre_ids = '{}', keywords = '{}',
         vote_average = 0, vote_count = 0, original_language = '', certification = NULL,
         trailer_url = NULL, is_offerable = false, fetched_at = $3
     WHERE tmdb_id IN (SELECT tmdb_id FROM films WHERE fetched_at < $1 LIMIT $2 FOR NO KEY UPDATE)`,
    [cutoff, maxFilmCount, now],
  );
}

/** Deletes expired provider lists and returns the number of films that had them. */
export function deleteExpiredOffers(
  db: Database,
  { cutoff, maxFilmCount }: RetentionBatch,
): Promise<number> {
  return executeStatement(
    db,
    `WITH expired AS (
       SELECT tmdb_id FROM films WHERE providers_fetched_at < $1 LIMIT $2 FOR NO KEY UPDATE
     ), removed AS (
       DELETE FROM provider_lists WHERE film_id IN (SELECT tmdb_id FROM expired)
     )
     UPDATE films SET providers_fetched_at = NULL WHERE tmdb_id IN (SELECT tmdb_id FROM expired)`,
    [cutoff, maxFilmCount],
  );
}

export async function deleteExpiredProviders(db: Database, cutoff: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM providers WHERE fetched_at < $1', [cutoff]);
}
