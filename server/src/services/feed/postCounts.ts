// The stored counters include every active member. Subtracting the few whom the viewer may not see
// gives the viewer's count, at a cost that does not grow with the post's popularity.
import { sql, type Sql } from '../../db/sql';
import { selectExcludedMemberIds } from '../members/exclusions';

/** A column on `posts`. */
export function selectLikeCount(viewerId: string): Sql {
  return sql`posts.like_count - (
    SELECT count(*) FROM post_likes
    WHERE post_id = posts.id AND is_counted AND user_id = ANY (ARRAY(${selectExcludedMemberIds(viewerId)}))
  )`;
}

/** A column on `posts`. */
export function selectCommentCount(viewerId: string): Sql {
  return sql`posts.comment_count - (
    SELECT count(*) FROM comments
    WHERE post_id = posts.id AND is_counted AND author_id = ANY (ARRAY(${selectExcludedMemberIds(viewerId)}))
  )`;
}
