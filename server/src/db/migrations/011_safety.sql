CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX ON hidden_members (viewer_id, created_at, member_id);

-- The open reports on one target form a case, which one decision closes.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a match of the term list, and after the reporter's purge.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  -- The reported member, the author of the content, or the owner of the group.
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('user', 'post', 'comment', 'message', 'group', 'request')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  comment text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  decision_id uuid,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'open') = (decision_id IS NULL))
);

CREATE INDEX ON reports (reporter_id, target_id);
CREATE INDEX ON reports (subject_id, status);
CREATE INDEX ON reports (target_id, created_at, id);
CREATE INDEX ON reports (decision_id) WHERE decision_id IS NOT NULL;
CREATE INDEX ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX ON reports (target_type, created_at, id) WHERE status = 'open';
CREATE INDEX ON reports (reason, created_at, id) WHERE status = 'open';

-- A report can still be decided after its reporter's purge, but keeps none of their words.
CREATE FUNCTION erase_report_comment() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  NEW.comment := '';
  RETURN NEW;
END
$$;

CREATE TRIGGER erase_report_comment BEFORE UPDATE OF reporter_id ON reports
FOR EACH ROW WHEN (NEW.reporter_id IS NULL) EXECUTE FUNCTION erase_report_comment();

-- The copy that a report keeps. Each item has its own row, so that a purge erases only its author's.
CREATE TABLE report_evidence (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('content', 'revision', 'before', 'after')),
  sort_index integer NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  text text NOT NULL,
  media_keys uuid[] NOT NULL,
  is_deleted boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON report_evidence (report_id);
CREATE INDEX ON report_evidence (author_id);

-- What a profile or a group said before an edit. A job erases it after 30 days.
CREATE TABLE description_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- The id of the member or the group.
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  text text NOT NULL,
  media_keys uuid[] NOT NULL,
  replaced_at timestamptz(3) NOT NULL
);

CREATE INDEX ON description_revisions (target_id);
CREATE INDEX ON description_revisions (author_id);
CREATE INDEX ON description_revisions (replaced_at);

CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The report from which the moderator decided the case.
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('dismiss', 'remove_content', 'warn', 'suspend', 'ban')),
  reason text NOT NULL,
  preset_reason text,
  is_content_removed boolean NOT NULL,
  suspended_until timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  lifted_at timestamptz(3),
  lift_reason text,
  CHECK ((action = 'suspend') = (suspended_until IS NOT NULL))
);

CREATE INDEX ON moderation_decisions (report_id);
CREATE INDEX ON moderation_decisions (subject_id, created_at);
CREATE INDEX ON moderation_decisions (moderator_id);
CREATE INDEX ON moderation_decisions (created_at, id) WHERE action IN ('suspend', 'ban') AND lifted_at IS NULL;

ALTER TABLE reports ADD FOREIGN KEY (decision_id) REFERENCES moderation_decisions ON DELETE CASCADE;

CREATE TABLE appeals (
  decision_id uuid PRIMARY KEY REFERENCES moderation_decisions ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'granted', 'denied')),
  response text,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON appeals (created_at, decision_id) WHERE status = 'open';

-- These rows outlive a purge, so they hold references only. Names and reasons are joined on reading.
CREATE TABLE moderation_log (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  event text NOT NULL,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  -- Deferred, because one purge clears both subject_id and report_id of a row, in either order.
  report_id uuid REFERENCES reports ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON moderation_log (moderator_id);
CREATE INDEX ON moderation_log (subject_id, created_at);
CREATE INDEX ON moderation_log (report_id);
