CREATE TABLE channels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('direct', 'group')),
  -- A group's name and photo. Both are null for a direct channel.
  name text,
  photo_key uuid REFERENCES media ON DELETE SET NULL,
  -- foldForSearch(name).
  folded_name text,
  -- Incremented under this row's lock by every send and change, so it moves in commit order.
  counter bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  pinned_message_id uuid
-- Free space keeps the frequent counter updates on the same page, without index writes.
) WITH (fillfactor = 70);

CREATE INDEX ON channels (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON channels (pinned_message_id) WHERE pinned_message_id IS NOT NULL;

CREATE TABLE channel_members (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_admin boolean NOT NULL DEFAULT false,
  is_muted boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3) NOT NULL,
  -- The counter when the member joined. They see only messages with a greater seq.
  joined_seq bigint NOT NULL DEFAULT 0,
  read_seq bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (channel_id, user_id),
  CHECK (read_seq >= joined_seq)
);

CREATE INDEX ON channel_members (user_id, channel_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  seq bigint NOT NULL,
  -- The counter at the latest edit, deletion, reaction or vote.
  changed_seq bigint,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('text', 'image', 'video', 'poll', 'system')),
  body text NOT NULL DEFAULT '',
  -- The body after foldForSearch.
  search_text text NOT NULL DEFAULT '',
  media_key uuid REFERENCES media ON DELETE SET NULL,
  reply_to_id uuid REFERENCES messages ON DELETE SET NULL,
  -- {options, allowsMultiple, isAnonymous, isClosed}. The question is the body.
  poll jsonb,
  -- A system line says that the sender did system_event, to subject_id if that is set.
  system_event text,
  subject_id uuid REFERENCES users ON DELETE CASCADE,
  is_forwarded boolean NOT NULL DEFAULT false,
  deleted boolean NOT NULL DEFAULT false,
  sent_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  UNIQUE (channel_id, seq),
  UNIQUE (sender_id, client_id)
);

-- These indexes are partial so that a plain text message writes to none of them.
CREATE INDEX ON messages (channel_id, changed_seq) WHERE changed_seq IS NOT NULL;
CREATE INDEX ON messages (channel_id, seq) WHERE media_key IS NOT NULL;
CREATE UNIQUE INDEX ON messages (media_key) WHERE media_key IS NOT NULL;
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE INDEX ON messages (subject_id) WHERE subject_id IS NOT NULL;
CREATE INDEX ON messages (channel_id, seq) WHERE system_event IN ('member_left', 'member_removed');

ALTER TABLE channels ADD FOREIGN KEY (pinned_message_id) REFERENCES messages ON DELETE SET NULL;

CREATE TABLE message_reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);

CREATE INDEX ON message_reactions (user_id);

CREATE TABLE poll_votes (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  option_indexes integer[] NOT NULL,
  PRIMARY KEY (message_id, user_id)
);

CREATE INDEX ON poll_votes (user_id);

-- What an edit or a deletion replaced. Only moderators read it, and a job erases it after 30 days.
CREATE TABLE message_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  body text NOT NULL,
  poll jsonb,
  media_key uuid REFERENCES media ON DELETE SET NULL,
  replaced_at timestamptz(3) NOT NULL
);

CREATE INDEX ON message_revisions (message_id);
CREATE INDEX ON message_revisions (media_key) WHERE media_key IS NOT NULL;
CREATE INDEX ON message_revisions (replaced_at);

-- A channel ends with its last member, whether they left or were purged.
CREATE FUNCTION delete_empty_channels() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  DELETE FROM channels
  WHERE id IN (SELECT channel_id FROM removed_members)
    AND NOT EXISTS (SELECT FROM channel_members WHERE channel_id = channels.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_empty_channels AFTER DELETE ON channel_members
REFERENCING OLD TABLE AS removed_members
FOR EACH STATEMENT EXECUTE FUNCTION delete_empty_channels();

-- The search index of long conversations. A job fills it in seq order, so sending never writes to it.
CREATE TABLE message_search_index (
  channel_id uuid NOT NULL,
  seq bigint NOT NULL,
  bigrams integer[] NOT NULL,
  PRIMARY KEY (channel_id, seq),
  FOREIGN KEY (channel_id, seq) REFERENCES messages (channel_id, seq) ON DELETE CASCADE
);

CREATE INDEX ON message_search_index USING gin (bigrams) WITH (fastupdate = off);

-- Hashes each pair of adjacent characters within a word. Every channel gets its own values.
CREATE FUNCTION search_bigrams(channel uuid, search_text text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT DISTINCT uuid_hash(channel) # hashtext(first || second)
  FROM string_to_array(search_text, NULL) AS characters, unnest(characters, characters[2:]) AS pair (first, second)
  WHERE first <> ' ' AND second <> ' '
);

CREATE FUNCTION reindex_message() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  UPDATE message_search_index SET bigrams = search_bigrams(NEW.channel_id, NEW.search_text)
  WHERE channel_id = NEW.channel_id AND seq = NEW.seq;
  RETURN NULL;
END
$$;

CREATE TRIGGER reindex_message AFTER UPDATE OF search_text ON messages
FOR EACH ROW EXECUTE FUNCTION reindex_message();
