CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A point on the unit sphere. The chord between two points (<->) rises with their great-circle distance.
CREATE FUNCTION sphere_point(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- community_keys() as 64-bit hashes, which GiST compares faster than text.
CREATE FUNCTION community_ids(home_country text, culture_tags text[]) RETURNS SETOF bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
  SELECT hashtextextended(key, 0)
  FROM unnest(community_keys(home_country, culture_tags)) AS key
  WHERE key IS NOT NULL
$$;

ALTER TABLE users
  -- The point from which this member measures. Nothing that another member receives depends on it.
  ADD last_lat float8,
  ADD last_lng float8,
  ADD geohash5 text,
  -- The centre of the 2 km cell to which other members measure.
  ADD cell_lat float8,
  ADD cell_lng float8,
  -- foldForSearch(profession).
  ADD folded_profession text,
  ADD is_recently_active boolean NOT NULL DEFAULT true,
  -- NULL is any distance.
  ADD max_distance_km smallint DEFAULT 100,
  ADD home_country_only boolean NOT NULL DEFAULT false,
  -- The filters that only Discover reads. An absent field has its default value.
  ADD discover_filters jsonb NOT NULL DEFAULT '{}';

CREATE INDEX ON users (home_country, id);

-- Members' own tags. Everyone who holds a tag_key has the same spelling in users.culture_tags.
CREATE TABLE custom_culture_tags (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tag_key text NOT NULL,
  spelling text NOT NULL,
  PRIMARY KEY (user_id, tag_key)
);

CREATE INDEX ON custom_culture_tags (tag_key);

-- Discover's index: one row per discoverable member and community, with copies of the filter columns.
CREATE TABLE discovery_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  community_id bigint NOT NULL,
  cell cube NOT NULL,
  boost_until timestamptz(3),
  birth_date date,
  arrival_year smallint,
  is_verified boolean NOT NULL,
  is_recently_active boolean NOT NULL,
  languages text[] NOT NULL,
  looking_for text[] NOT NULL,
  tag_ids bigint[] NOT NULL,
  folded_profession text,
  PRIMARY KEY (user_id, community_id)
)
-- Index-only scans depend on an up-to-date visibility map.
WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE INDEX discovery_entries_by_cell ON discovery_entries (community_id, cell, user_id)
INCLUDE (
  boost_until, birth_date, arrival_year, is_verified, is_recently_active,
  languages, looking_for, tag_ids, folded_profession
);

CREATE INDEX discovery_entries_nearest_boosted ON discovery_entries USING gist (community_id, cell)
WHERE boost_until IS NOT NULL;

-- The distinct cells of discovery_entries. Thousands of members can share a city's centre, and GiST
-- cannot split equal points, so it indexes cells and not members. A job removes cells that emptied.
CREATE TABLE discovery_cells (
  community_id bigint NOT NULL,
  cell cube NOT NULL,
  PRIMARY KEY (community_id, cell)
)
WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE INDEX discovery_cells_nearest ON discovery_cells USING gist (community_id, cell);

CREATE FUNCTION build_discovery_entries(member users) RETURNS SETOF discovery_entries
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT
    member.id, community_id, sphere_point(member.cell_lat, member.cell_lng), member.boost_until,
    member.birth_date, member.arrival_year, member.verification = 'approved', member.is_recently_active,
    member.languages, member.looking_for, ARRAY(SELECT * FROM community_ids(NULL, member.culture_tags)),
    -- An index row has a size limit.
    left(member.folded_profession, 200)
  FROM community_ids(member.home_country, member.culture_tags) AS community_id
  WHERE member.status = 'active' AND member.onboarded_at IS NOT NULL
    AND NOT member.is_hidden AND member.cell_lat IS NOT NULL
$$;

CREATE FUNCTION refresh_discovery_entries() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  DELETE FROM discovery_entries WHERE user_id = NEW.id;
  INSERT INTO discovery_entries SELECT * FROM build_discovery_entries(NEW);
  INSERT INTO discovery_cells
  SELECT community_id, cell FROM discovery_entries WHERE user_id = NEW.id ORDER BY community_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;

-- A new row of users has no position yet, so only updates matter.
CREATE TRIGGER refresh_discovery_entries
AFTER UPDATE OF
  status, onboarded_at, paused, private_browsing, home_country, culture_tags, cell_lat, cell_lng,
  boost_until, birth_date, arrival_year, verification, is_recently_active, languages, looking_for,
  folded_profession
ON users
FOR EACH ROW
WHEN (coalesce(NEW.cell_lat, OLD.cell_lat) IS NOT NULL)
EXECUTE FUNCTION refresh_discovery_entries();
