import type { PostComment } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { reportListedTerms } from '../safety/termScreening';
import { getComment } from './commentRows';
import { requireVisiblePost } from './visibility';

type StoredComment = Pick<PostComment, 'id' | 'postId' | 'text'>;

async function lockOwnComment(
  { db }: Context,
  authorId: string,
  commentId: string,
): Promise<StoredComment> {
  const comment = await db.queryOptional<StoredComment>(sql`
    SELECT id, post_id, text FROM comments
    WHERE id = ${commentId} AND author_id = ${authorId} AND status = 'visible'
    FOR NO KEY UPDATE`);
  return requireFound(comment, 'Own comment');
}

export function updateComment(
  context: Context,
  authorId: string,
  commentId: string,
  text: string,
): Promise<PostComment> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const previous = await lockOwnComment(transaction, authorId, commentId);
    await requireVisiblePost(transaction, authorId, previous.postId);
    if (text !== previous.text) {
      await db.execute(sql`
        INSERT INTO comment_revisions (comment_id, text, replaced_at)
        VALUES (${commentId}, ${previous.text}, ${clock.now()})`);
      await db.execute(
        sql`UPDATE comments SET text = ${text}, edited_at = ${clock.now()} WHERE id = ${commentId}`,
      );
      await reportListedTerms(transaction, 'comment', commentId, text);
    }
    return getComment(transaction, authorId, previous);
  });
}

async function unpublishComment(
  { db, clock }: Context,
  commentId: string,
  status: 'deleted' | 'removed',
): Promise<void> {
  await db.execute(sql`
    UPDATE comments SET status = ${status}, is_helpful = false, deleted_at = ${clock.now()}
    WHERE id = ${commentId} AND status = 'visible'`);
}

/** An author can delete their comment even after losing access to the post. */
export function deleteComment(
  context: Context,
  authorId: string,
  commentId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockOwnComment(transaction, authorId, commentId);
    await unpublishComment(transaction, commentId, 'deleted');
  });
}

/** Removes a comment for everyone, on a moderator's decision. Does nothing if it is already gone. */
export function removeComment(
  context: Context,
  commentId: string,
): Promise<void> {
  return unpublishComment(context, commentId, 'removed');
}
