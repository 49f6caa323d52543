-- PostgreSQL cannot inline these functions. As SQL, each call site was planned again for every
-- statement. PL/pgSQL keeps the plan for the whole session. The results are unchanged.

CREATE OR REPLACE FUNCTION community_keys(home_country text, culture_tags text[]) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE
AS $$
DECLARE
  keys text[] := ARRAY['country:' || home_country];
  tag text;
BEGIN
  FOREACH tag IN ARRAY coalesce(culture_tags, '{}') LOOP
    keys := array_append(keys, 'tag:' || tag);
  END LOOP;
  RETURN keys;
END
$$;

CREATE OR REPLACE FUNCTION sphere_point(lat float8, lng float8) RETURNS cube
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
AS $$
BEGIN
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);
END
$$;
