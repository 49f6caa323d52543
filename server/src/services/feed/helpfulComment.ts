import type { Post } from '@homefolk/contract';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import {
  createNotification,
  removeNotifications,
} from '../notifications/createNotification';
import { getComment } from './commentRows';
import { getPost, lockOwnPost } from './postRows';

async function clearHelpfulComment(
  transaction: Context,
  post: Post,
): Promise<void> {
  const comment = await transaction.db.queryOptional<{ id: string }>(
    sql`UPDATE comments SET is_helpful = false WHERE post_id = ${post.id} AND is_helpful RETURNING id`,
  );
  if (comment) {
    await removeNotifications(transaction, [
      {
        event: 'comment_marked_helpful',
        targetId: comment.id,
      },
    ]);
  }
}

async function markHelpfulComment(
  transaction: Context,
  post: Post,
  commentId: string,
): Promise<void> {
  const comment = await getComment(transaction, post.authorId, {
    id: commentId,
    postId: post.id,
  });
  await transaction.db.execute(
    sql`UPDATE comments SET is_helpful = true WHERE id = ${commentId}`,
  );
  await createNotification(transaction, {
    recipientIds: [comment.authorId],
    event: 'comment_marked_helpful',
    actorId: post.authorId,
    targetId: commentId,
    parentId: post.id,
  });
}

/** Marks one comment as the answer to the author's question, or none if `commentId` is null. */
export function setHelpfulComment(
  context: Context,
  authorId: string,
  postId: string,
  commentId: string | null,
): Promise<Post> {
  return runInTransaction(context, async transaction => {
    const post = await lockOwnPost(transaction, authorId, postId);
    if (!post.isQuestion) {
      throw new ApiError('conflict', 'Only a question has a helpful comment');
    }
    if (post.helpfulComment?.id === commentId) {
      return post;
    }
    await clearHelpfulComment(transaction, post);
    if (commentId) {
      await markHelpfulComment(transaction, post, commentId);
    }
    return getPost(transaction, authorId, postId);
  });
}
