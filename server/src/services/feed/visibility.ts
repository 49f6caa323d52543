import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';

/**
 * A condition on `posts`, whatever their status: the viewer may see the author's posts, and shares
 * their community, is their connection or is on the meetup's guest list.
 */
export function isInPostAudience(viewerId: string | Sql): Sql {
  return sql`(
    SELECT author_visibility.shows_posts AND (
      community_keys(post_author.home_country, post_author.culture_tags)
        && community_keys(post_viewer.home_country, post_viewer.culture_tags)
      OR author_visibility.is_connected
      OR EXISTS (
        SELECT FROM meetup_guests WHERE meetup_guests.post_id = posts.id AND meetup_guests.user_id = post_viewer.id
      )
    )
    FROM users AS post_author, users AS post_viewer,
      member_visibility(${viewerId}, posts.author_id) AS author_visibility
    WHERE post_author.id = posts.author_id AND post_viewer.id = ${viewerId}
  )`;
}

/** A condition on `posts`. */
export function isPostVisible(viewerId: string | Sql): Sql {
  return sql`(posts.status = 'visible' AND ${isInPostAudience(viewerId)})`;
}

/** A condition on the row of `comments` that has the alias `comment`. It does not check the post. */
export function isCommentVisible(viewerId: string, comment: Sql): Sql {
  return sql`(
    ${comment}.status = 'visible'
    AND (SELECT shows_content FROM member_visibility(${viewerId}, ${comment}.author_id))
  )`;
}

/** A condition on `guest` and `posts`. The host sees every guest, and hidden members show to nobody else. */
export function isGuestVisible(viewerId: string): Sql {
  return sql`(
    SELECT CASE WHEN posts.author_id = ${viewerId} THEN is_reachable ELSE is_listed OR guest.user_id = ${viewerId} END
    FROM member_visibility(${viewerId}, guest.user_id)
  )`;
}

/** Throws `not_found` unless the viewer may see the post. */
export async function requireVisiblePost(
  { db }: Context,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string }> {
  const post = await db.queryOptional<{ authorId: string }>(
    sql`SELECT author_id FROM posts WHERE id = ${postId} AND ${isPostVisible(viewerId)}`,
  );
  return requireFound(post, 'Post');
}
