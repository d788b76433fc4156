import { executeStatement, queryRow, type Database } from '../db/query.js';
import { MIN_VOTE_COUNT } from '../films/constants.js';
import type { Theme } from '../themes/theme.js';
import type { Preferences } from './preferences.js';
import type { Candidate } from './select-films.js';

// TMDB lists shorts and television specials as films.
const MIN_RUNTIME_MINUTES = 60;

// A theme without genres matches the whole catalog.
const MAX_FALLBACK_FILM_COUNT = 1_000;

// $1 is the user's country and $2 the user's provider ids. The subquery around $2 hides its value
// from the planner, which would otherwise plan the statement again on every execution.
const SELECT_OFFERABLE_FILMS = `
  SELECT json_build_array(
    tmdb_id, genre_ids, runtime, certification,
    (SELECT cardinality($2::integer[]) > 0) AND EXISTS (
      SELECT FROM provider_lists
      WHERE film_id = tmdb_id AND country = $1 AND stream_provider_ids && $2
    )
  )
  FROM films
  WHERE is_offerable AND poster_path IS NOT NULL AND vote_count >= ${MIN_VOTE_COUNT}
    AND (runtime IS NULL OR runtime >= ${MIN_RUNTIME_MINUTES})`;

type CandidateTuple = [number, number[], number | null, string | null, boolean];

/** Transfers the rows as one JSON array of tuples, which parses several times faster than rows. */
async function queryCandidates(db: Database, sql: string, values: unknown[]): Promise<Candidate[]> {
  const { tuples } = await queryRow<{ tuples: CandidateTuple[] }>(
    db,
    `SELECT to_json(ARRAY(${sql})) AS tuples`,
    values,
  );
  return tuples.map(([filmId, genreIds, runtime, certification, isOnUserServices]) => ({
    filmId,
    genreIds,
    runtime,
    certification,
    isOnUserServices,
  }));
}

export function findThemeCandidates(
  db: Database,
  theme: Theme,
  { country, subscribedProviderIds }: Preferences,
): Promise<Candidate[]> {
  return queryCandidates(
    db,
    `${SELECT_OFFERABLE_FILMS}
       AND tmdb_id = ANY(ARRAY(SELECT film_id FROM theme_candidates WHERE theme_id = $3))`,
    [country, subscribedProviderIds, theme.id],
  );
}

/**
 * Returns the stored films that have the theme's genres but are not its candidates. Those that also
 * have its era and language come first, then those with the most votes.
 */
export function findFallbackFilms(
  db: Database,
  { id: themeId, discoverParams }: Theme,
  { country, subscribedProviderIds }: Preferences,
): Promise<Candidate[]> {
  return queryCandidates(
    db,
    `${SELECT_OFFERABLE_FILMS}
       AND tmdb_id NOT IN (SELECT film_id FROM theme_candidates WHERE theme_id = $3)
       AND genre_ids @> $4 AND NOT genre_ids && $5
     ORDER BY (int4range($6, $7, '[]') @> year) IS TRUE DESC,
              (original_language = $8) IS TRUE DESC,
              vote_count DESC, tmdb_id
     LIMIT ${MAX_FALLBACK_FILM_COUNT}`,
    [
      country,
      subscribedProviderIds,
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
