-- When the member deleted their account. The purge counts from it.
ALTER TABLE users ADD deleted_at timestamptz(3);

CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;
