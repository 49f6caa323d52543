-- A group shares its id with its channel, which holds the name, the photo, the members and the admins.
CREATE TABLE groups (
  id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  description text NOT NULL DEFAULT '',
  -- The idempotency key of the call that created the group.
  client_id uuid
);

CREATE INDEX ON groups (owner_id, client_id);

-- A listed group has one row for each community key of the admin who listed it.
CREATE TABLE group_listings (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  community_key text NOT NULL,
  country text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (group_id, community_key)
);

CREATE INDEX ON group_listings (country, community_key, created_at, group_id);

-- Members who left a group by their own choice. They return only if they agree.
CREATE TABLE group_departures (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, group_id)
);

CREATE INDEX ON group_departures (group_id);

CREATE TABLE group_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- An invitation ends with the connection between the two members.
  connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
  -- A declined invitation stays until it expires, so that it cannot be repeated.
  is_declined boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, group_id),
  FOREIGN KEY (user_id, group_id) REFERENCES group_departures ON DELETE CASCADE
);

CREATE INDEX ON group_invitations (inviter_id);
CREATE INDEX ON group_invitations (connection_id);
