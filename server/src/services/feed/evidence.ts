import type { Meetup } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { getFullText } from './postText';

/** A post or comment as stored, whatever its status and without visibility checks. For moderation only. */
export interface FeedItem {
  id: string;
  authorId: string;
  /** For a meetup, the title and the place come first. */
  text: string;
  mediaKeys: string[];
  status: 'visible' | 'deleted' | 'removed';
  createdAt: Date;
}

export interface FeedRevision extends Pick<FeedItem, 'text' | 'mediaKeys'> {
  replacedAt: Date;
}

export interface FeedEvidence {
  item: FeedItem;
  /** Earlier versions, oldest first. */
  revisions: FeedRevision[];
  /** For a comment: its post, then the comments above it. */
  itemsBefore: FeedItem[];
  /** The comments below the item. */
  itemsAfter: FeedItem[];
}

const commentColumns = sql`id, author_id, text, '{}'::uuid[] AS media_keys, status, created_at`;

async function findPostItem(
  { db }: Context,
  postId: string,
): Promise<FeedItem | undefined> {
  const row = await db.queryOptional<
    FeedItem & { meetup: Pick<Meetup, 'title' | 'place'> | null }
  >(sql`
    SELECT id, author_id, text, media_keys, status, created_at,
      (SELECT json_build_object('title', title, 'place', place) FROM meetups WHERE post_id = posts.id) AS meetup
    FROM posts
    WHERE id = ${postId}`);
  if (!row) {
    return undefined;
  }
  const { meetup, text, ...item } = row;
  return { ...item, text: getFullText({ text, meetup }) };
}

function listCommentItems(
  { db }: Context,
  postId: string,
  orderedSelection: Sql,
  count: number,
): Promise<FeedItem[]> {
  return db.query(sql`
    SELECT ${commentColumns} FROM comments
    WHERE post_id = ${postId} AND status = 'visible' ${orderedSelection}
    LIMIT ${count}`);
}

/** Returns a post with its revisions and its first `contextCount` comments. */
export async function findPostEvidence(
  context: Context,
  postId: string,
  contextCount: number,
): Promise<FeedEvidence | undefined> {
  const item = await findPostItem(context, postId);
  if (!item) {
    return undefined;
  }
  const revisions = await context.db.query<FeedRevision>(
    sql`SELECT text, media_keys, replaced_at FROM post_revisions WHERE post_id = ${postId} ORDER BY id`,
  );
  const itemsAfter = await listCommentItems(
    context,
    postId,
    sql`ORDER BY thread_seq, seq`,
    contextCount,
  );
  return { item, revisions, itemsBefore: [], itemsAfter };
}

/** Returns a comment with its revisions, its post and `contextCount` comments on either side. */
export async function findCommentEvidence(
  context: Context,
  commentId: string,
  contextCount: number,
): Promise<FeedEvidence | undefined> {
  const row = await context.db.queryOptional<
    FeedItem & { postId: string; threadSeq: number; seq: number }
  >(
    sql`SELECT ${commentColumns}, post_id, thread_seq, seq FROM comments WHERE id = ${commentId}`,
  );
  const post = row && (await findPostItem(context, row.postId));
  if (!row || !post) {
    return undefined;
  }
  const { postId, threadSeq, seq, ...item } = row;
  const revisions = await context.db.query<FeedRevision>(sql`
    SELECT text, '{}'::uuid[] AS media_keys, replaced_at
    FROM comment_revisions WHERE comment_id = ${commentId} ORDER BY id`);
  const commentsAbove = await listCommentItems(
    context,
    postId,
    sql`AND (thread_seq, seq) < (${threadSeq}, ${seq}) ORDER BY thread_seq DESC, seq DESC`,
    contextCount,
  );
  const itemsAfter = await listCommentItems(
    context,
    postId,
    sql`AND (thread_seq, seq) > (${threadSeq}, ${seq}) ORDER BY thread_seq, seq`,
    contextCount,
  );
  return {
    item,
    revisions,
    itemsBefore: [post, ...commentsAbove.reverse()],
    itemsAfter,
  };
}
