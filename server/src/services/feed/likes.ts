import type { LikeState } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import {
  createNotification,
  removeNotifications,
} from '../notifications/createNotification';
import { selectLikeCount } from './postCounts';
import { requireVisiblePost } from './visibility';

async function countLikes(
  { db }: Context,
  viewerId: string,
  postId: string,
): Promise<number> {
  const { likeCount } = await db.queryOne<{ likeCount: number }>(
    sql`SELECT ${selectLikeCount(viewerId)} AS like_count FROM posts WHERE id = ${postId}`,
  );
  return likeCount;
}

export async function likePost(
  context: Context,
  viewerId: string,
  postId: string,
): Promise<LikeState> {
  const { authorId } = await requireVisiblePost(context, viewerId, postId);
  await runInTransaction(context, async transaction => {
    const insertedCount = await transaction.db.execute(sql`
      INSERT INTO post_likes (post_id, user_id, created_at)
      VALUES (${postId}, ${viewerId}, ${transaction.clock.now()})
      ON CONFLICT DO NOTHING`);
    if (insertedCount > 0) {
      await createNotification(transaction, {
        recipientIds: [authorId],
        event: 'post_liked',
        actorId: viewerId,
        targetId: postId,
      });
    }
  });
  return {
    isLiked: true,
    likeCount: await countLikes(context, viewerId, postId),
  };
}

export async function unlikePost(
  context: Context,
  viewerId: string,
  postId: string,
): Promise<LikeState> {
  await requireVisiblePost(context, viewerId, postId);
  await runInTransaction(context, async transaction => {
    await transaction.db.execute(
      sql`DELETE FROM post_likes WHERE post_id = ${postId} AND user_id = ${viewerId}`,
    );
    await removeNotifications(transaction, [
      {
        event: 'post_liked',
        actorId: viewerId,
        targetId: postId,
      },
    ]);
  });
  return {
    isLiked: false,
    likeCount: await countLikes(context, viewerId, postId),
  };
}
