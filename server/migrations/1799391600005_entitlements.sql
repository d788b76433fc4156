-- Up Migration

-- One row per store subscription. A user's Entitlement is derived from the row that expires last.
CREATE TABLE entitlements (
  subscription_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'annual')),
  expires_at timestamptz NOT NULL,
  in_trial boolean NOT NULL
);
CREATE INDEX entitlements_user_id_idx ON entitlements (user_id);

-- Down Migration

DROP TABLE entitlements;
