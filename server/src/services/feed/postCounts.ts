import { sql, type Sql } from '../../db/sql';

/**
 * The stored counters include every active member. `member_visibility` hides an active member's
 * content only for a block or a report, so subtracting these few gives the count that the viewer
 * sees, at a cost that does not grow with the post's popularity.
 */
function selectExcludedMemberIds(viewerId: string): Sql {
  return sql`ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
    UNION SELECT member_id FROM hidden_members WHERE viewer_id = ${viewerId}
  )`;
}

/** A column on `posts`. */
export function selectLikeCount(viewerId: string): Sql {
  return sql`posts.like_count - (
    SELECT count(*) FROM post_likes
    WHERE post_id = posts.id AND is_counted AND user_id = ANY (${selectExcludedMemberIds(viewerId)})
  )`;
}

/** A column on `posts`. */
export function selectCommentCount(viewerId: string): Sql {
  return sql`posts.comment_count - (
    SELECT count(*) FROM comments
    WHERE post_id = posts.id AND is_counted AND author_id = ANY (${selectExcludedMemberIds(viewerId)})
  )`;
}
