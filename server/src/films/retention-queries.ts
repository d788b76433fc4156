import { executeStatement, type Database } from '../db/query.js';

const PLACEHOLDER_TITLE = 'Film no longer available';

interface RetentionBatch {
  /** Data fetched before this time is expired. */
  cutoff: Date;
  maxFilmCount: number;
}

/**
 * Overwrites expired films with a placeholder and returns their number. `fetched_at` stays, so the
 * catalog job restores a film as soon as TMDB serves it again.
 */
export function eraseExpiredFilms(
  db: Database,
  { cutoff, maxFilmCount }: RetentionBatch,
): Promise<number> {
  return executeStatement(
    db,
    `UPDATE films
     SET title = $3, original_title = '', year = NULL, overview = '',
         tagline = '', poster_path = NULL, runtime = NULL, genre_ids = '{}', keywords = '{}',
         directors = '{}', lead_actors = '{}', vote_average = 0, vote_count = 0,
         original_language = '', certification = NULL, trailer_url = NULL, is_offerable = false
     WHERE tmdb_id IN (
       SELECT tmdb_id FROM films WHERE fetched_at < $1 AND title <> $3 LIMIT $2 FOR NO KEY UPDATE
     )`,
    [cutoff, maxFilmCount, PLACEHOLDER_TITLE],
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
