import { createBatchedQuery } from '../db/batched-query.js';
import { executeStatement, queryRows, type Database } from '../db/query.js';
import type { CountryOffers, CountryProvider } from '../tmdb/types.js';
import type { Provider } from './schemas.js';

interface StoredOffers {
  /** Null if the film's offers were never fetched. */
  fetchedAt: string | null;
  /** Null if the film has no offers in the country. */
  offers: CountryOffers | null;
}

const queryOffers = createBatchedQuery<StoredOffers>(`
  SELECT ordinality, json_build_object(
    'fetchedAt', format_timestamp(providers_fetched_at), 'offers', offers
  ) AS result
  FROM unnest($1::integer[], $2::text[]) WITH ORDINALITY AS batch (tmdb_id, country)
  JOIN films USING (tmdb_id)
  LEFT JOIN LATERAL (
    SELECT country, stream, stream_provider_ids AS "streamProviderIds", rent, buy, link
    FROM provider_lists WHERE film_id = batch.tmdb_id AND country = batch.country
  ) AS offers ON true`);

/** Resolves to undefined if the film is unknown. */
export function findOffers(
  db: Database,
  filmId: number,
  country: string,
): Promise<StoredOffers | undefined> {
  return queryOffers(db, [filmId, country]);
}

/** Replaces the film's lists for all countries atomically, writing only the rows that differ. */
export async function replaceOffers(
  db: Database,
  filmId: number,
  offers: CountryOffers[],
  fetchedAt: Date,
): Promise<void> {
  await executeStatement(
    db,
    `WITH film AS (
       -- Both writes below first take this row's lock, so concurrent replacements cannot deadlock.
       UPDATE films SET providers_fetched_at = $3 WHERE tmdb_id = $1 RETURNING tmdb_id
     ), fetched AS (
       SELECT film.tmdb_id, offers.*
       FROM film, json_to_recordset($2) AS offers (
         country text, stream text[], "streamProviderIds" integer[], rent text[], buy text[],
         link text
       )
     ), removed AS (
       DELETE FROM provider_lists USING film
       WHERE film_id = film.tmdb_id AND country NOT IN (SELECT country FROM fetched)
     )
     INSERT INTO provider_lists (film_id, country, stream, stream_provider_ids, rent, buy, link)
     SELECT * FROM fetched
     EXCEPT
     SELECT film_id, country, stream, stream_provider_ids, rent, buy, link
     FROM provider_lists WHERE film_id = $1
     ON CONFLICT (film_id, country) DO UPDATE
     SET stream = excluded.stream, stream_provider_ids = excluded.stream_provider_ids,
         rent = excluded.rent, buy = excluded.buy, link = excluded.link`,
    [filmId, JSON.stringify(offers), fetchedAt],
  );
}

/** Returns the stored films of `filmIds` whose offers were not fetched since `cutoff`. */
export async function findFilmIdsWithStaleOffers(
  db: Database,
  filmIds: number[],
  cutoff: Date,
): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    db,
    `SELECT tmdb_id AS id FROM films
     WHERE tmdb_id = ANY($1) AND (providers_fetched_at IS NULL OR providers_fetched_at < $2)`,
    [filmIds, cutoff],
  );
  return rows.map(row => row.id);
}

export function findProviders(db: Database, country: string): Promise<Provider[]> {
  return queryRows<Provider>(
    db,
    'SELECT id, name FROM providers WHERE country = $1 ORDER BY display_priority, name',
    [country],
  );
}

/**
 * Stores those of `providers` that stream a stored film in their country. TMDB's list does not
 * say which providers only rent and sell.
 */
export async function replaceProviders(
  db: Database,
  providers: CountryProvider[],
  fetchedAt: Date,
): Promise<void> {
  await executeStatement(
    db,
    `WITH stored AS (
       INSERT INTO providers (country, id, name, display_priority, fetched_at)
       SELECT country, id, name, "displayPriority", $2
       FROM json_to_recordset($1)
         AS listed (country text, id integer, name text, "displayPriority" integer)
       JOIN (SELECT DISTINCT country, unnest(stream_provider_ids) AS id FROM provider_lists)
         AS streaming USING (country, id)
       ON CONFLICT (country, id) DO UPDATE
       SET name = excluded.name, display_priority = excluded.display_priority,
           fetched_at = excluded.fetched_at
       RETURNING country, id
     )
     DELETE FROM providers WHERE (country, id) NOT IN (SELECT country, id FROM stored)`,
    [JSON.stringify(providers), fetchedAt],
  );
}
