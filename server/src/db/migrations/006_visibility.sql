CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX ON blocks (blocked_id, blocker_id);

-- Members whose content a viewer no longer sees because the viewer reported them.
CREATE TABLE hidden_members (
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (viewer_id, member_id)
);

CREATE INDEX ON hidden_members (member_id);

-- The only definition of what a viewer may see of a member. Join it laterally:
--
--   JOIN member_visibility($1, posts.author_id) AS visibility ON visibility.shows_posts
--
-- The planner inlines it and evaluates only the columns that the query reads.
CREATE FUNCTION member_visibility(viewer uuid, member uuid)
RETURNS TABLE (
  -- The member is active and neither has blocked the other.
  is_reachable boolean,
  -- Messages, comments, reactions and notifications: also not hidden by the viewer's report.
  shows_content boolean,
  -- Discover, mutual connections and alerts: also not paused, private or the viewer.
  is_listed boolean,
  -- A paused or private member's posts reach their connections only.
  shows_posts boolean,
  -- Their profile and photo also reach fellow group members and pending requests.
  shows_profile boolean,
  is_connected boolean
)
LANGUAGE sql STABLE PARALLEL SAFE ROWS 1
AS $$
  SELECT
    facts.is_reachable,
    content.is_shown,
    content.is_shown AND NOT facts.is_hidden AND viewer <> member,
    content.is_shown AND (NOT facts.is_hidden OR viewer = member OR facts.is_connected),
    content.is_shown AND (
      NOT facts.is_hidden OR viewer = member OR facts.is_connected
      OR facts.has_pending_request OR facts.shares_group
    ),
    facts.is_connected
  FROM (
    SELECT
      users.is_hidden,
      users.status = 'active'
        AND users.onboarded_at IS NOT NULL
        AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = viewer AND blocked_id = member)
        AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = member AND blocked_id = viewer)
        AS is_reachable,
      EXISTS (SELECT FROM hidden_members WHERE viewer_id = viewer AND member_id = member) AS is_reported,
      EXISTS (
        SELECT FROM connections WHERE user_a = least(viewer, member) AND user_b = greatest(viewer, member)
      ) AS is_connected,
      EXISTS (
        SELECT FROM connection_requests
        WHERE status = 'pending' AND (from_id, to_id) IN ((viewer, member), (member, viewer))
      ) OR EXISTS (
        -- A request to join an open group is addressed to all of its admins.
        SELECT FROM connection_requests
        JOIN channel_members ON channel_id = group_id AND user_id = viewer AND is_admin
        WHERE status = 'pending' AND from_id = member
      ) AS has_pending_request,
      EXISTS (
        SELECT FROM channel_members AS own
        JOIN channel_members AS other USING (channel_id)
        JOIN channels ON channels.id = channel_id AND channels.kind = 'group'
        WHERE own.user_id = viewer AND other.user_id = member
      ) AS shares_group
    FROM users
    WHERE users.id = member
  ) AS facts,
  LATERAL (SELECT facts.is_reachable AND NOT facts.is_reported AS is_shown) AS content
$$;
