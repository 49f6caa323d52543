CREATE TABLE verification_poses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_hands_free boolean NOT NULL,
  pose_code text NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, is_hands_free)
);

-- A member's latest request.
CREATE TABLE verification_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  -- Null once the request is decided.
  selfie_key uuid,
  pose_code text NOT NULL,
  -- The profile photos at submission. A photo added later was not reviewed.
  photo_keys uuid[] NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON verification_requests (created_at, id) WHERE status = 'pending';

ALTER TABLE users ADD COLUMN verified_photo_keys uuid[] NOT NULL DEFAULT '{}';

CREATE FUNCTION clear_verification() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  NEW.verification := 'none';
  NEW.verified_photo_keys := '{}';
  RETURN NEW;
END
$$;

-- The badge goes with the last verified photo, whether the member or a moderator removes it.
CREATE TRIGGER clear_verification
BEFORE UPDATE OF photo_keys, verified_photo_keys ON users
FOR EACH ROW
WHEN (NEW.verified_photo_keys <> '{}' AND NOT NEW.verified_photo_keys && NEW.photo_keys)
EXECUTE FUNCTION clear_verification();
