-- One processed upload in the media store. It is removed once no media row refers to it.
CREATE TABLE media_files (
  id uuid PRIMARY KEY
);

-- One use of a file. A forward or a report gets its own row, with its own key and owner.
CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  file_id uuid NOT NULL REFERENCES media_files,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('image', 'video')),
  width integer NOT NULL,
  height integer NOT NULL,
  duration_sec integer,
  -- 'restricted' media is served to moderators only.
  state text NOT NULL CHECK (state IN ('uploaded', 'attached', 'restricted')),
  delete_at timestamptz(3)
);

CREATE INDEX ON media (file_id);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (delete_at) WHERE delete_at IS NOT NULL;
