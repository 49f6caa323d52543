import type { PostComment } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { isCommentVisible } from './visibility';

interface CommentRow extends Omit<
  PostComment,
  'author' | 'createdAt' | 'editedAt'
> {
  author: MemberSummaryRow;
  createdAt: Date;
  editedAt: Date | null;
}

/**
 * Returns the comments that the viewer may see among those that `selection` picks. `selection` is
 * a condition on `comments`, optionally followed by ORDER BY and LIMIT. The caller checks the post.
 */
export async function queryComments(
  context: Context,
  viewerId: string,
  selection: Sql,
): Promise<PostComment[]> {
  const rows = await context.db.query<CommentRow>(sql`
    SELECT id, post_id, author_id, text, parent_id, thread_seq, seq, status, created_at, edited_at,
      CASE WHEN author_id = ${viewerId} THEN client_id END AS client_id,
      ${selectMemberSummary(viewerId, sql`comments.author_id`)} AS author,
      (
        SELECT users.first_name
        FROM comments AS parent
        JOIN users ON users.id = parent.author_id
        WHERE parent.id = comments.parent_id AND ${isCommentVisible(viewerId, sql`parent`)}
      ) AS parent_author_name,
      seq <> thread_seq AND (
        SELECT ${isCommentVisible(viewerId, sql`root`)}
        FROM comments AS root
        WHERE (root.post_id, root.thread_seq, root.seq) = (comments.post_id, comments.thread_seq, comments.thread_seq)
      ) IS TRUE AS is_nested
    FROM comments
    WHERE ${isCommentVisible(viewerId, sql`comments`)} AND ${selection}`);
  return rows.map(row => ({
    ...row,
    author: toMemberSummary(context, row.author, viewerId),
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  }));
}

/** Throws `not_found` unless the viewer may see the comment. The caller checks the post. */
export async function getComment(
  context: Context,
  viewerId: string,
  { id, postId }: { id: string; postId: string },
): Promise<PostComment> {
  const [comment] = await queryComments(
    context,
    viewerId,
    sql`id = ${id} AND post_id = ${postId}`,
  );
  return requireFound(comment, 'Comment');
}
