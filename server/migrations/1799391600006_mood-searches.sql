-- Up Migration

-- Only searches with results are stored, so the rows are also the record of quota use.
CREATE TABLE mood_searches (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Chosen by the client, and therefore unique only per user.
  id uuid NOT NULL,
  -- Orders searches that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  query text NOT NULL,
  result_film_ids integer[] NOT NULL,
  reasons text[] NOT NULL,
  created_at timestamptz NOT NULL,
  -- When the next free search becomes available. Null for a search made with Pro.
  quota_resets_at timestamptz,
  PRIMARY KEY (user_id, id)
);

-- Down Migration

DROP TABLE mood_searches;
