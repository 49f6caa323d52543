-- Makes the posts' counters follow a member's status for one batch of their likes and comments, in
-- post order from first_post_id. A job continues with the next batch, so that no statement times out.
CREATE FUNCTION recount_member_activity(member uuid, first_post_id uuid) RETURNS void
LANGUAGE plpgsql
AS $$
DECLARE
  batch_size CONSTANT integer := 1000;
  -- The lock orders this batch against a change of status, which starts again at the first post.
  is_active boolean := (SELECT status = 'active' FROM users WHERE id = member FOR SHARE);
  last_post_id uuid;
BEGIN
  WITH batch AS (
    (
      SELECT post_id, NULL::uuid AS comment_id FROM post_likes
      WHERE user_id = member AND post_id >= first_post_id AND is_counted <> is_active
      ORDER BY post_id LIMIT batch_size
    ) UNION ALL (
      SELECT post_id, id FROM comments
      WHERE author_id = member AND post_id >= first_post_id AND is_author_active <> is_active
      ORDER BY post_id LIMIT batch_size
    )
    ORDER BY post_id LIMIT batch_size
  ),
  updated_likes AS (
    UPDATE post_likes SET is_counted = is_active
    WHERE user_id = member AND post_id = ANY (ARRAY(SELECT post_id FROM batch WHERE comment_id IS NULL))
  ),
  updated_comments AS (
    UPDATE comments SET is_author_active = is_active WHERE id = ANY (ARRAY(SELECT comment_id FROM batch))
  )
  SELECT post_id INTO last_post_id FROM batch ORDER BY post_id OFFSET batch_size - 1;

  IF FOUND THEN
    PERFORM graphile_worker.add_job(
      'recount_member_activity', json_build_object('userId', member, 'firstPostId', last_post_id)
    );
  END IF;
END
$$;

CREATE OR REPLACE FUNCTION apply_member_status_to_feed() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  PERFORM recount_member_activity(NEW.id, '00000000-0000-0000-0000-000000000000');
  IF NEW.status IN ('banned', 'deleted') THEN
    DELETE FROM meetup_guests WHERE user_id = NEW.id AND status <> 'declined';
  END IF;
  RETURN NULL;
END
$$;
