import type { NewComment, PostComment } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { createNotification } from '../notifications/createNotification';
import { reportListedTerms } from '../safety/termScreening';
import { getComment } from './commentRows';
import { lockPostRow } from './postRows';
import { requireVisiblePost } from './visibility';

async function notifyOfComment(
  transaction: Context,
  comment: PostComment,
  postAuthorId: string,
  parentAuthorId: string | undefined,
): Promise<void> {
  const recipientIds = new Set([postAuthorId, parentAuthorId ?? postAuthorId]);
  recipientIds.delete(comment.authorId);
  for (const recipientId of recipientIds) {
    await createNotification(transaction, {
      recipientIds: [recipientId],
      event:
        recipientId === parentAuthorId ? 'comment_replied' : 'post_commented',
      actorId: comment.authorId,
      targetId: comment.id,
      parentId: comment.postId,
    });
    transaction.realtime.notifyDataChanged([recipientId], ['posts']);
  }
}

/** A repeated `clientId` returns the first comment and changes nothing. */
export function createComment(
  context: Context,
  authorId: string,
  postId: string,
  { clientId, text, parentId }: NewComment,
): Promise<PostComment> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    // The lock serializes resends, and makes a post's comments commit in the order of their seq.
    await lockPostRow(transaction, postId);
    const post = await requireVisiblePost(transaction, authorId, postId);
    const loadComment = (id: string) =>
      getComment(transaction, authorId, { id, postId });

    const duplicate = await db.queryOptional<{ id: string }>(sql`
      SELECT id FROM comments WHERE author_id = ${authorId} AND post_id = ${postId} AND client_id = ${clientId}`);
    if (duplicate) {
      return loadComment(duplicate.id);
    }

    const parent = parentId ? await loadComment(parentId) : undefined;
    const { id } = await db.queryOne<{ id: string }>(sql`
      INSERT INTO comments (post_id, author_id, client_id, parent_id, thread_seq, seq, text, created_at)
      SELECT ${postId}, ${authorId}, ${clientId}, ${parentId}, coalesce(${parent?.threadSeq}, seq), seq,
        ${text}, ${clock.now()}
      FROM nextval('comment_seq') AS seq
      RETURNING id`);
    await reportListedTerms(transaction, 'comment', id, text);
    const comment = await loadComment(id);
    await notifyOfComment(
      transaction,
      comment,
      post.authorId,
      parent?.authorId,
    );
    return comment;
  });
}
