-- Up Migration

-- A user without a subscription has no row. Entitlement.isPro is derived from expires_at.
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  subscription_id text NOT NULL UNIQUE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'annual')),
  expires_at timestamptz NOT NULL,
  in_trial boolean NOT NULL
);

-- Down Migration

DROP TABLE entitlements;
