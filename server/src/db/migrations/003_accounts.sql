ALTER TABLE users
  -- When the member accepted the rules and the privacy notice, and agreed to show home country and culture.
  ADD COLUMN consented_at timestamptz(3),
  -- foldForSearch(first_name).
  ADD COLUMN folded_first_name text NOT NULL DEFAULT '',
  ADD COLUMN announces_join boolean NOT NULL DEFAULT true;

CREATE INDEX ON users (last_active_at) WHERE onboarded_at IS NULL;

-- One way to sign in to an account.
CREATE TABLE identities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('email', 'phone', 'apple', 'google')),
  -- A normalized e-mail address, an E.164 number, or the provider's `sub` claim.
  identifier text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (method, identifier)
);

CREATE INDEX ON identities (user_id);

-- A row without an identity awaits revocation at Apple.
CREATE TABLE apple_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  identity_id uuid REFERENCES identities ON DELETE SET NULL,
  client_id text NOT NULL,
  refresh_token text NOT NULL,
  UNIQUE (identity_id, client_id)
);

-- Keyed hashes of a deleted account's identifiers, kept until the purge so that a sanction still applies.
CREATE TABLE released_identifiers (
  identifier_hash text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (identifier_hash, user_id)
);

CREATE INDEX ON released_identifiers (user_id);

-- Keyed hashes of the identifiers of banned, deleted accounts. They outlive the purge.
CREATE TABLE banned_identifiers (
  identifier_hash text PRIMARY KEY
);

-- A one-time code that has been sent and not yet used.
CREATE TABLE code_challenges (
  id uuid PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'add_identity', 'delete_account')),
  -- The member who is adding the address. Null for the other purposes.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('email', 'phone')),
  identifier text NOT NULL,
  code_hash text NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  -- The correct code was given while the address was at its failure limit.
  is_matched boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX ON code_challenges (identifier);
CREATE INDEX ON code_challenges (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE used_id_tokens (
  token_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- One counted action. The key is a keyed hash of the limit's name and its subject.
CREATE TABLE rolling_limit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX ON rolling_limit_events (key_hash, expires_at);
