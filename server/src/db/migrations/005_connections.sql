-- An introduction to one member (to_id), or a request to a group's admins to join it (group_id).
CREATE TABLE connection_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid REFERENCES users ON DELETE CASCADE,
  group_id uuid REFERENCES channels ON DELETE CASCADE,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn', 'expired')),
  -- A decline is silent: to its sender the request stays open until it is withdrawn or expires.
  is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('pending', 'declined')) STORED,
  created_at timestamptz(3) NOT NULL,
  responded_at timestamptz(3),
  -- Starts the sender's cooldown, which a later withdrawal does not end.
  declined_at timestamptz(3),
  CHECK (num_nonnulls(to_id, group_id) = 1)
);

CREATE UNIQUE INDEX ON connection_requests (least(from_id, to_id), greatest(from_id, to_id))
  WHERE is_open AND to_id IS NOT NULL;
CREATE UNIQUE INDEX ON connection_requests (from_id, group_id) WHERE is_open AND group_id IS NOT NULL;
CREATE INDEX ON connection_requests (from_id, to_id);
CREATE INDEX ON connection_requests (from_id) WHERE is_open;
CREATE INDEX ON connection_requests (to_id, status);
CREATE INDEX ON connection_requests (group_id, status) WHERE group_id IS NOT NULL;
CREATE INDEX ON connection_requests (created_at) WHERE is_open;

-- The requests that a member has sent in their latest day.
CREATE TABLE request_usage (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  time_zone text NOT NULL,
  day_ends_at timestamptz(3) NOT NULL,
  requests_sent integer NOT NULL
);

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  chat_channel_id uuid NOT NULL UNIQUE REFERENCES channels ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_a, user_b),
  CHECK (user_a < user_b)
);

CREATE INDEX ON connections (user_b, user_a);

-- Each connection twice, once from the side of each member.
CREATE VIEW member_connections AS
  SELECT user_a AS user_id, user_b AS member_id, * FROM connections
  UNION ALL
  SELECT user_b, user_a, * FROM connections;
