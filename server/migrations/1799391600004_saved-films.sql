-- Up Migration

-- In both tables a deletion is a tombstone (deleted_at), so that other devices learn of it.
-- revision increases with each of the user's changes and is the sync cursor.
-- The primary keys include what the nightly selection reads, for an index-only scan.

CREATE TABLE saved_films (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  film_id integer NOT NULL REFERENCES films,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  source text NOT NULL CHECK (source IN ('winner', 'mood', 'detail')),
  saved_at timestamptz NOT NULL,
  watched boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, film_id) INCLUDE (deleted_at, watched),
  UNIQUE (user_id, revision)
);

CREATE TABLE seen_films (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  film_id integer NOT NULL REFERENCES films,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, film_id) INCLUDE (deleted_at),
  UNIQUE (user_id, revision)
);

-- One row per user and synced table. active_count is the number of rows that are not tombstones;
-- it is stored so that checking the limit does not scan the user's list.
CREATE TABLE sync_counters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text NOT NULL,
  revision bigint NOT NULL DEFAULT 0,
  active_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, collection)
);

-- Down Migration

DROP TABLE sync_counters, seen_films, saved_films;
