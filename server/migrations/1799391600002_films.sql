-- Up Migration

-- Rows are never deleted, so users' records can always refer to them. Expired TMDB data is
-- overwritten with a placeholder instead.
CREATE TABLE films (
  tmdb_id integer PRIMARY KEY,
  title text NOT NULL,
  original_title text NOT NULL,
  year integer,
  overview text NOT NULL,
  tagline text NOT NULL,
  poster_path text,
  runtime integer,
  genre_ids integer[] NOT NULL,
  keywords text[] NOT NULL,
  directors text[] NOT NULL,
  lead_actors text[] NOT NULL,
  vote_average double precision NOT NULL,
  vote_count integer NOT NULL,
  original_language text NOT NULL,
  certification text,
  trailer_url text,
  -- False for adult, softcore, deleted and expired films.
  is_offerable boolean NOT NULL,
  fetched_at timestamptz NOT NULL,
  -- When TMDB last answered 404 for this film.
  not_found_at timestamptz,
  -- ProviderList.fetchedAt. One TMDB call returns every country, so it is stored once per film and
  -- a refetch rewrites only the provider_lists rows that changed.
  providers_fetched_at timestamptz
);

-- A country without offers has no row.
CREATE TABLE provider_lists (
  film_id integer NOT NULL REFERENCES films,
  country text NOT NULL,
  stream text[] NOT NULL,
  stream_provider_ids integer[] NOT NULL,
  rent text[] NOT NULL,
  buy text[] NOT NULL,
  link text NOT NULL,
  PRIMARY KEY (film_id, country)
);

-- The subscription and free services of each country.
CREATE TABLE providers (
  country text NOT NULL,
  id integer NOT NULL,
  name text NOT NULL,
  display_priority integer NOT NULL,
  fetched_at timestamptz NOT NULL,
  PRIMARY KEY (country, id)
);

CREATE TABLE theme_candidates (
  theme_id text NOT NULL,
  film_id integer NOT NULL REFERENCES films,
  PRIMARY KEY (theme_id, film_id)
);

-- The API's timestamp format, for values inside JSON, which the driver's type parsers do not see.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- Down Migration

DROP FUNCTION format_timestamp;
DROP TABLE theme_candidates, providers, provider_lists, films;
