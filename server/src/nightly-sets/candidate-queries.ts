import { executeStatement, queryRow, queryRows, type Database } from '../db/query.js';
import { MIN_FEATURE_RUNTIME_MINUTES, MIN_VOTE_COUNT } from '../films/constants.js';
import type { Theme } from '../themes/theme.js';
import type { Candidate } from './select-films.js';

// A theme without genres matches the whole catalog.
const MAX_FALLBACK_FILM_COUNT = 1_000;

// $1 is the user's country.
const SELECT_OFFERABLE_FILMS = `
  SELECT tmdb_id AS "filmId", genre_ids AS "genreIds", runtime, certification,
         coalesce(stream_provider_ids, '{}') AS "streamProviderIds"
  FROM films LEFT JOIN provider_lists ON film_id = tmdb_id AND country = $1
  WHERE is_offerable AND poster_path IS NOT NULL AND vote_count >= ${MIN_VOTE_COUNT}
    AND (runtime IS NULL OR runtime >= ${MIN_FEATURE_RUNTIME_MINUTES})`;

export function findThemeCandidates(
  db: Database,
  theme: Theme,
  country: string,
): Promise<Candidate[]> {
  return queryRows<Candidate>(
    db,
    `${SELECT_OFFERABLE_FILMS}
       AND tmdb_id IN (SELECT film_id FROM theme_candidates WHERE theme_id = $2)
     ORDER BY tmdb_id`,
    [country, theme.id],
  );
}

/**
 * Returns the stored films that have the theme's genres but are not its candidates. Those that also
 * have its era and language come first, then those with the most votes.
 */
export function findFallbackFilms(
  db: Database,
  { id: themeId, discoverParams }: Theme,
  country: string,
): Promise<Candidate[]> {
  return queryRows<Candidate>(
    db,
    `${SELECT_OFFERABLE_FILMS}
       AND tmdb_id NOT IN (SELECT film_id FROM theme_candidates WHERE theme_id = $2)
       AND genre_ids @> $3 AND NOT genre_ids && $4
     ORDER BY (int4range($5, $6, '[]') @> year) IS TRUE DESC,
              (original_language = $7) IS TRUE DESC,
              vote_count DESC, tmdb_id
     LIMIT ${MAX_FALLBACK_FILM_COUNT}`,
    [
      country,
      themeId,
      discoverParams.genreIds ?? [],
      discoverParams.excludedGenreIds ?? [],
      discoverParams.fromYear,
      discoverParams.toYear,
      discoverParams.originalLanguage,
    ],
  );
}

/** Replaces the theme's candidates atomically. Ids without a `films` row are skipped. */
export async function replaceThemeCandidates(
  db: Database,
  themeId: string,
  filmIds: number[],
): Promise<void> {
  await executeStatement(
    db,
    `WITH removed AS (DELETE FROM theme_candidates WHERE theme_id = $1 AND film_id <> ALL($2))
     INSERT INTO theme_candidates (theme_id, film_id)
     SELECT $1, tmdb_id FROM films WHERE tmdb_id = ANY($2)
     ON CONFLICT DO NOTHING`,
    [themeId, filmIds],
  );
}

export async function hasThemeCandidates(db: Database): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    'SELECT EXISTS (SELECT FROM theme_candidates)',
  );
  return exists;
}
