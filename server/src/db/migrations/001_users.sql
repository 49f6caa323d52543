CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'banned', 'deleted')),
  -- The moderator's reason for a suspension or a ban.
  status_reason text,
  suspended_until timestamptz(3),

  first_name text NOT NULL DEFAULT '',
  birth_date date,
  bio text NOT NULL DEFAULT '',
  home_country text,
  culture_tags text[] NOT NULL DEFAULT '{}',
  languages text[] NOT NULL DEFAULT '{}',
  looking_for text[] NOT NULL DEFAULT '{}',
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  profession text,
  arrival_year smallint,
  born_here boolean NOT NULL DEFAULT false,
  verification text NOT NULL DEFAULT 'none' CHECK (verification IN ('none', 'pending', 'approved', 'rejected')),

  app_locale text NOT NULL DEFAULT 'en',
  time_zone text NOT NULL DEFAULT 'UTC',
  current_country text,
  city text,
  city_id integer,
  location_mode text CHECK (location_mode IN ('device', 'city_centre', 'manual')),

  private_browsing boolean NOT NULL DEFAULT false,
  paused boolean NOT NULL DEFAULT false,
  is_hidden boolean NOT NULL GENERATED ALWAYS AS (private_browsing OR paused) STORED,
  show_verified_only boolean NOT NULL DEFAULT false,
  request_policy text NOT NULL DEFAULT 'everyone' CHECK (request_policy IN ('everyone', 'verified', 'nobody')),

  premium_until timestamptz(3),
  boost_until timestamptz(3),

  created_at timestamptz(3) NOT NULL,
  onboarded_at timestamptz(3),
  last_active_at timestamptz(3) NOT NULL
);

CREATE INDEX ON users (suspended_until) WHERE status = 'suspended';

-- A session token names one of these rows. Deleting the row revokes the token.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);

CREATE INDEX ON sessions (user_id);

-- Two members belong to one community when their keys overlap.
CREATE FUNCTION community_keys(home_country text, culture_tags text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ('country:' || home_country) || ARRAY(SELECT 'tag:' || tag FROM unnest(culture_tags) AS tag);
