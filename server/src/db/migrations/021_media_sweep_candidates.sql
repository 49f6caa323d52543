-- The sweep looks for references only to these files: new ones, and those that lost a media row since
-- it last saw them. Its cost therefore does not grow with the number of stored files.
ALTER TABLE media_files ADD needs_reference_check boolean NOT NULL DEFAULT true;

CREATE INDEX ON media_files (id) WHERE needs_reference_check;

CREATE FUNCTION request_reference_check() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  UPDATE media_files SET needs_reference_check = true WHERE id = OLD.file_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER request_reference_check AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION request_reference_check();
