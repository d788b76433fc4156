import { executeStatement, queryOptionalRow, queryRows, type Database } from '../db/query.js';
import type { FilmDetails } from '../tmdb/types.js';
import type { Film } from './schemas.js';

const FILM_SUMMARY_COLUMNS = `
  films.tmdb_id AS "tmdbId",
  films.title,
  films.year,
  films.runtime,
  films.vote_average AS "voteAverage",
  films.poster_path AS "posterPath"`;

/** A SQL expression: the FilmSummary of the enclosing query's `films` row. */
export const FILM_SUMMARY_JSON = `(
  SELECT to_json(summary) FROM (SELECT ${FILM_SUMMARY_COLUMNS}) AS summary
)`;

const FILM_COLUMNS = `
  ${FILM_SUMMARY_COLUMNS},
  films.overview,
  films.genre_ids AS "genreIds",
  films.certification,
  films.original_language AS "originalLanguage",
  films.trailer_url AS "trailerUrl",
  films.fetched_at AS "fetchedAt"`;

export function findFilm(db: Database, tmdbId: number): Promise<Film | undefined> {
  return queryOptionalRow<Film>(db, `SELECT ${FILM_COLUMNS} FROM films WHERE tmdb_id = $1`, [
    tmdbId,
  ]);
}

/** Returns the films in the order of `tmdbIds`. */
export function findFilms(db: Database, tmdbIds: number[]): Promise<Film[]> {
  return queryRows<Film>(
    db,
    `SELECT ${FILM_COLUMNS} FROM films
     WHERE tmdb_id = ANY($1)
     ORDER BY array_position($1, tmdb_id)`,
    [tmdbIds],
  );
}

/** Returns the ids of `tmdbIds` that have no row. */
export async function findUnknownFilmIds(db: Database, tmdbIds: number[]): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    db,
    `SELECT DISTINCT id FROM unnest($1::integer[]) AS id
     WHERE NOT EXISTS (SELECT FROM films WHERE tmdb_id = id)`,
    [tmdbIds],
  );
  return rows.map(row => row.id);
}

/** Returns the films for which TMDB last answered before `cutoff`, oldest first. */
export async function findStaleFilmIds(db: Database, cutoff: Date): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    db,
    `SELECT tmdb_id AS id FROM films
     WHERE greatest(fetched_at, not_found_at) < $1
     ORDER BY fetched_at`,
    [cutoff],
  );
  return rows.map(row => row.id);
}

export async function upsertFilm(db: Database, film: FilmDetails, fetchedAt: Date): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO films (
       tmdb_id, title, original_title, year, overview, tagline, poster_path, runtime, genre_ids,
       keywords, vote_average, vote_count, original_language, certification, trailer_url,
       is_offerable, directors, lead_actors, fetched_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
     ON CONFLICT (tmdb_id) DO UPDATE
     SET title = $2, original_title = $3, year = $4, overview = $5, tagline = $6, poster_path = $7,
         runtime = $8, genre_ids = $9, keywords = $10, vote_average = $11, vote_count = $12,
         original_language = $13, certification = $14, trailer_url = $15, is_offerable = $16,
         directors = $17, lead_actors = $18, fetched_at = $19, not_found_at = NULL`,
    [
      film.tmdbId,
      film.title,
      film.originalTitle,
      film.year,
      film.overview,
      film.tagline,
      film.posterPath,
      film.runtime,
      film.genreIds,
      film.keywords,
      film.voteAverage,
      film.voteCount,
      film.originalLanguage,
      film.certification,
      film.trailerUrl,
      film.isOfferable,
      film.directors,
      film.leadActors,
      fetchedAt,
    ],
  );
}

/** Keeps the film's data for the lists that already contain it, but stops offering it. */
export async function markFilmNotFound(db: Database, tmdbId: number, now: Date): Promise<void> {
  await executeStatement(
    db,
    'UPDATE films SET is_offerable = false, not_found_at = $2 WHERE tmdb_id = $1',
    [tmdbId, now],
  );
}
