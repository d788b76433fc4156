-- Up Migration

CREATE TABLE nightly_sets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date_key date NOT NULL,
  theme_id text NOT NULL,
  film_ids integer[] NOT NULL CHECK (cardinality(film_ids) = 4),
  alternate_film_ids integer[] NOT NULL DEFAULT '{}',
  state text NOT NULL CHECK (state IN ('pending', 'inProgress', 'decided')),
  replay_count integer NOT NULL DEFAULT 0 CHECK (replay_count IN (0, 1)),
  -- Identifies the preferences that the films were selected for; NULL if they are unknown.
  preferences_key text,
  -- Copied from the winner, so that selection reads a user's past nights without a join.
  winner_genre_ids integer[],
  -- Optimistic lock: a write succeeds only on the version that it read.
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  -- The user's last change; NULL on a set that the server created or rebuilt.
  updated_at timestamptz,
  -- A user's nights are spread over the table, so selection reads them from this index alone.
  UNIQUE (user_id, date_key) INCLUDE (theme_id, film_ids, winner_genre_ids)
);

-- Only played rounds have a row. Open rounds follow from film_ids and the earlier picks.
CREATE TABLE matchups (
  set_id uuid NOT NULL REFERENCES nightly_sets ON DELETE CASCADE,
  round integer NOT NULL CHECK (round BETWEEN 1 AND 3),
  left_film_id integer NOT NULL,
  right_film_id integer NOT NULL,
  chosen_film_id integer NOT NULL CHECK (chosen_film_id IN (left_film_id, right_film_id)),
  chosen_at timestamptz NOT NULL,
  PRIMARY KEY (set_id, round)
);

-- The set's best Spotlight game.
CREATE TABLE spotlight_rounds (
  set_id uuid NOT NULL REFERENCES nightly_sets ON DELETE CASCADE,
  round integer NOT NULL CHECK (round BETWEEN 1 AND 3),
  target_film_id integer NOT NULL,
  widened boolean NOT NULL,
  answer_film_id integer,
  points integer NOT NULL CHECK (points IN (0, 1, 3)),
  PRIMARY KEY (set_id, round)
);

-- Down Migration

DROP TABLE spotlight_rounds, matchups, nightly_sets;
