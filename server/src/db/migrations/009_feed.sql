CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  text text NOT NULL,
  media_keys uuid[] NOT NULL DEFAULT '{}',
  topic text CHECK (topic IN ('housing', 'work', 'papers', 'health', 'family', 'food')),
  is_question boolean NOT NULL DEFAULT false,
  -- The author's country at the time of writing.
  current_country text,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  -- 'deleted' by the author, 'removed' by a moderator. A job erases both after the retention period.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'deleted', 'removed')),
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (author_id, client_id)
);

CREATE INDEX ON posts (deleted_at) WHERE deleted_at IS NOT NULL;

-- What a post said before an edit. Only moderators read it.
CREATE TABLE post_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  -- Includes a meetup's title and place.
  text text NOT NULL,
  media_keys uuid[] NOT NULL,
  replaced_at timestamptz(3) NOT NULL
);

CREATE INDEX ON post_revisions (post_id);
CREATE INDEX ON post_revisions (replaced_at);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Whether posts.like_count includes this row: the member is active.
  is_counted boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX ON post_likes (user_id, post_id);

CREATE TABLE saved_posts (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX ON saved_posts (user_id, created_at, post_id);

CREATE SEQUENCE comment_seq;

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  parent_id uuid REFERENCES comments ON DELETE SET NULL,
  -- Comments sort by (thread_seq, seq). thread_seq is the seq of the top-level comment.
  thread_seq bigint NOT NULL,
  seq bigint NOT NULL,
  text text NOT NULL,
  is_helpful boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'deleted', 'removed')),
  is_author_active boolean NOT NULL DEFAULT true,
  -- Whether posts.comment_count includes this row.
  is_counted boolean NOT NULL GENERATED ALWAYS AS (status = 'visible' AND is_author_active) STORED,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (author_id, post_id, client_id)
);

CREATE UNIQUE INDEX ON comments (post_id, thread_seq, seq);
CREATE UNIQUE INDEX ON comments (post_id) WHERE is_helpful;
CREATE INDEX ON comments (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON comments (deleted_at) WHERE deleted_at IS NOT NULL;

-- What a comment said before an edit. Only moderators read it.
CREATE TABLE comment_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  text text NOT NULL,
  replaced_at timestamptz(3) NOT NULL
);

CREATE INDEX ON comment_revisions (comment_id);
CREATE INDEX ON comment_revisions (replaced_at);

CREATE TABLE meetups (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  title text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  time_zone text NOT NULL,
  place text NOT NULL,
  guest_limit integer,
  approve_guests boolean NOT NULL,
  is_cancelled boolean NOT NULL DEFAULT false
);

CREATE INDEX ON meetups (starts_at);

CREATE TABLE meetup_guests (
  post_id uuid NOT NULL REFERENCES meetups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('going', 'requested', 'declined')),
  is_reminded boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, post_id)
);

CREATE INDEX ON meetup_guests (post_id, status, created_at, user_id);

-- One row per visible post per community key of its author. A feed page merges one index range
-- per key of the viewer, so its cost does not depend on the size of any community.
CREATE TABLE feed_entries (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Null unless the post is a meetup that is not cancelled.
  starts_at timestamptz(3),
  is_verified boolean NOT NULL,
  is_question boolean NOT NULL,
  community_key text COLLATE "C" NOT NULL,
  country text COLLATE "C",
  topic text COLLATE "C",
  PRIMARY KEY (post_id, community_key)
);

CREATE INDEX ON feed_entries (community_key, created_at, post_id) INCLUDE (author_id, is_question);
CREATE INDEX ON feed_entries (community_key, country, created_at, post_id) INCLUDE (author_id, is_question);
CREATE INDEX ON feed_entries (community_key, topic, created_at, post_id)
  INCLUDE (author_id, is_question, is_verified) WHERE topic IS NOT NULL;
CREATE INDEX ON feed_entries (community_key, country, topic, created_at, post_id)
  INCLUDE (author_id, is_question, is_verified) WHERE topic IS NOT NULL;
CREATE INDEX ON feed_entries (community_key, created_at, post_id)
  INCLUDE (author_id, is_question) WHERE is_verified;
CREATE INDEX ON feed_entries (community_key, country, created_at, post_id)
  INCLUDE (author_id, is_question) WHERE is_verified;
CREATE INDEX ON feed_entries (community_key, starts_at, post_id)
  INCLUDE (author_id, country, is_verified) WHERE starts_at IS NOT NULL;

-- The server computes folded_text and terms, so search does not depend on the database's locale.
CREATE TABLE post_search_documents (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  -- Keys of the time spans, from an hour to several years, that contain created_at.
  periods text[] COLLATE "C" NOT NULL,
  community_keys text[] COLLATE "C" NOT NULL,
  terms text[] COLLATE "C" NOT NULL,
  folded_text text COLLATE "C" NOT NULL
);

-- Without fastupdate there is no pending list for every search to scan.
CREATE INDEX post_search_index ON post_search_documents USING gin (periods, terms, community_keys)
  WITH (fastupdate = off);

-- Rebuilds the feed entries of posts. The caller holds a lock on each post.
CREATE FUNCTION refresh_feed_entries(post_ids uuid[]) RETURNS void
LANGUAGE sql
AS $$
  DELETE FROM feed_entries WHERE post_id = ANY (post_ids);

  INSERT INTO feed_entries (
    post_id, author_id, created_at, starts_at, is_verified, is_question, community_key, country, topic
  )
  SELECT DISTINCT posts.id, posts.author_id, posts.created_at, meetups.starts_at, users.verification = 'approved',
    posts.is_question, community_key, posts.current_country, posts.topic
  FROM posts
  JOIN users ON users.id = posts.author_id
  LEFT JOIN meetups ON meetups.post_id = posts.id AND NOT meetups.is_cancelled
  CROSS JOIN unnest(community_keys(users.home_country, users.culture_tags)) AS community_key
  WHERE posts.id = ANY (post_ids) AND posts.status = 'visible' AND community_key IS NOT NULL;
$$;

CREATE FUNCTION reindex_member_posts() RETURNS trigger
LANGUAGE plpgsql
AS $$
DECLARE
  post_ids uuid[] := ARRAY(SELECT id FROM posts WHERE author_id = NEW.id ORDER BY id FOR NO KEY UPDATE);
BEGIN
  PERFORM refresh_feed_entries(post_ids);
  UPDATE post_search_documents SET community_keys = community_keys(NEW.home_country, NEW.culture_tags)
  WHERE post_id = ANY (post_ids);
  RETURN NULL;
END
$$;

CREATE TRIGGER reindex_member_posts AFTER UPDATE OF home_country, culture_tags, verification ON users
FOR EACH ROW
WHEN (
  (OLD.home_country, OLD.culture_tags, OLD.verification = 'approved')
  IS DISTINCT FROM (NEW.home_country, NEW.culture_tags, NEW.verification = 'approved')
)
EXECUTE FUNCTION reindex_member_posts();

-- A trigger maintains the counters, so that they also follow the cascade of a purge.
CREATE FUNCTION update_post_counter() RETURNS trigger
LANGUAGE plpgsql
AS $$
DECLARE
  delta integer := (NEW.is_counted IS TRUE)::integer - (OLD.is_counted IS TRUE)::integer;
  counted_post_id uuid := coalesce(NEW.post_id, OLD.post_id);
BEGIN
  IF TG_TABLE_NAME = 'post_likes' THEN
    UPDATE posts SET like_count = like_count + delta WHERE id = counted_post_id AND delta <> 0;
  ELSE
    UPDATE posts SET comment_count = comment_count + delta WHERE id = counted_post_id AND delta <> 0;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_post_counter AFTER INSERT OR UPDATE OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_post_counter();

CREATE TRIGGER update_post_counter AFTER INSERT OR UPDATE OF is_counted OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_post_counter();

CREATE FUNCTION apply_member_status_to_feed() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  UPDATE post_likes SET is_counted = (NEW.status = 'active') WHERE user_id = NEW.id;
  UPDATE comments SET is_author_active = (NEW.status = 'active') WHERE author_id = NEW.id;
  IF NEW.status IN ('banned', 'deleted') THEN
    DELETE FROM meetup_guests WHERE user_id = NEW.id AND status <> 'declined';
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER apply_member_status_to_feed AFTER UPDATE OF status ON users
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION apply_member_status_to_feed();

-- A block removes each member from the other's meetups. Unblocking does not restore them.
CREATE FUNCTION remove_blocked_guests() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  DELETE FROM meetup_guests AS guest
  USING posts
  WHERE posts.id = guest.post_id AND guest.status <> 'declined'
    AND (guest.user_id, posts.author_id) IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NULL;
END
$$;

CREATE TRIGGER remove_blocked_guests AFTER INSERT ON blocks
FOR EACH ROW EXECUTE FUNCTION remove_blocked_guests();
