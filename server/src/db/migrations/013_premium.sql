-- One store subscription. The primary key ties a receipt to one account.
CREATE TABLE entitlements (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's original transaction id, or Google's purchase token.
  subscription_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'grace', 'expired', 'refunded')),
  expires_at timestamptz(3) NOT NULL,
  -- When the store reported this state. An older report does not replace it.
  observed_at timestamptz(3) NOT NULL,
  -- A later subscription replaced this one, so no report can revive it.
  is_retired boolean NOT NULL DEFAULT false,
  PRIMARY KEY (store, subscription_id)
);

CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (expires_at) WHERE store = 'google' AND NOT is_retired;
CREATE INDEX ON users (premium_until) WHERE private_browsing;
