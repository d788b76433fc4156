-- Up Migration

-- A guest is a user without an email.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  country text NOT NULL,
  created_at timestamptz NOT NULL,
  reminder_on boolean NOT NULL DEFAULT false,
  reminder_time text NOT NULL DEFAULT '19:00',
  push_token text,
  subscribed_provider_ids integer[] NOT NULL DEFAULT '{}',
  max_runtime_minutes integer,
  max_certification text
);

-- A session outlives its deleted user, so that the user's other devices learn of the deletion.
CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- Both hashes are HMACs: an address is stored in clear only after its owner has verified it.
CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The layout is rate-limiter-flexible's; expire is in milliseconds since the Unix epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sign_in_codes, sessions, users;
