import type { Page, Post } from '@homefolk/contract';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { isBeforePosition, type Position } from '../keyset';
import { createPostPaginator, POST_PAGE_SIZE } from './postRows';
import { isPostVisible, requireVisiblePost } from './visibility';

const paginator = createPostPaginator('saved_posts');

export async function savePost(
  context: Context,
  viewerId: string,
  postId: string,
): Promise<void> {
  await requireVisiblePost(context, viewerId, postId);
  await context.db.execute(sql`
    INSERT INTO saved_posts (post_id, user_id, created_at)
    VALUES (${postId}, ${viewerId}, ${context.clock.now()})
    ON CONFLICT DO NOTHING`);
}

export async function unsavePost(
  { db }: Context,
  viewerId: string,
  postId: string,
): Promise<void> {
  await db.execute(
    sql`DELETE FROM saved_posts WHERE post_id = ${postId} AND user_id = ${viewerId}`,
  );
}

export async function listSavedPosts(
  context: Context,
  viewerId: string,
  query: { cursor?: string },
): Promise<Page<Post>> {
  const cursor = paginator.decodeCursor(context, query.cursor);
  const positions = await context.db.query<Position>(sql`
    SELECT post_id AS id, created_at AS sorted_at
    FROM saved_posts
    WHERE user_id = ${viewerId}
      AND ${isBeforePosition(sql`created_at, post_id`, cursor)}
      AND (SELECT ${isPostVisible(viewerId)} FROM posts WHERE posts.id = saved_posts.post_id)
    ORDER BY created_at DESC, post_id DESC
    ${inlineLimit(POST_PAGE_SIZE + 1)}`);
  return paginator.loadPage(context, viewerId, positions);
}
