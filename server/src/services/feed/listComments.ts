import type {
  CommentPage,
  CommentQuery,
  PostComment,
} from '@homefolk/contract';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { createPaginator } from '../pagination';
import { getComment, queryComments } from './commentRows';
import { requireVisiblePost } from './visibility';

const COMMENT_PAGE_SIZE = 30;

/** The comments on one side of a sort key. The key itself belongs to neither side. */
interface CommentRange {
  side: 'before' | 'after';
  threadSeq: number;
  seq: number;
}

interface CommentSlice {
  /** In display order. */
  items: PostComment[];
  hasPrevious: boolean;
  hasNext: boolean;
}

const WHOLE_THREAD: CommentRange = { side: 'after', threadSeq: 0, seq: 0 };

const paginator = createPaginator<CommentRange>('comments');

function createRange(
  side: CommentRange['side'],
  { threadSeq, seq }: PostComment,
): CommentRange {
  return { side, threadSeq, seq };
}

/** Reads the `count` comments of `range` that are nearest to its key. */
async function readRange(
  context: Context,
  viewerId: string,
  postId: string,
  range: CommentRange,
  count: number,
): Promise<CommentSlice> {
  const key = sql`(${range.threadSeq}, ${range.seq})`;
  const nearestFirst =
    range.side === 'after'
      ? sql`(thread_seq, seq) > ${key} ORDER BY thread_seq, seq`
      : sql`(thread_seq, seq) < ${key} ORDER BY thread_seq DESC, seq DESC`;
  const comments = await queryComments(
    context,
    viewerId,
    sql`post_id = ${postId} AND ${nearestFirst} ${inlineLimit(count + 1)}`,
  );
  const items = comments.slice(0, count);
  const hasMore = comments.length > count;
  return range.side === 'after'
    ? { items, hasPrevious: range.seq > WHOLE_THREAD.seq, hasNext: hasMore }
    : { items: items.reverse(), hasPrevious: hasMore, hasNext: true };
}

async function readAround(
  context: Context,
  viewerId: string,
  postId: string,
  commentId: string,
): Promise<CommentSlice> {
  const target = await getComment(context, viewerId, { id: commentId, postId });
  const readSide = (side: CommentRange['side']) =>
    readRange(
      context,
      viewerId,
      postId,
      createRange(side, target),
      COMMENT_PAGE_SIZE / 2,
    );
  const before = await readSide('before');
  const after = await readSide('after');
  return {
    items: [...before.items, target, ...after.items],
    hasPrevious: before.hasPrevious,
    hasNext: after.hasNext,
  };
}

export async function listComments(
  context: Context,
  viewerId: string,
  postId: string,
  { cursor, around }: CommentQuery,
): Promise<CommentPage> {
  const range = paginator.decodeCursor(context, cursor) ?? WHOLE_THREAD;
  await requireVisiblePost(context, viewerId, postId);
  const { items, hasPrevious, hasNext } =
    around && !cursor
      ? await readAround(context, viewerId, postId, around)
      : await readRange(context, viewerId, postId, range, COMMENT_PAGE_SIZE);

  const firstItem = items.at(0);
  const lastItem = items.at(-1);
  // A page before a key is empty once its comments are deleted. The whole thread then follows it.
  const nextRange = lastItem ? createRange('after', lastItem) : WHOLE_THREAD;
  return {
    items,
    previousCursor:
      hasPrevious && firstItem
        ? paginator.encodeCursor(context, createRange('before', firstItem))
        : null,
    nextCursor: hasNext ? paginator.encodeCursor(context, nextRange) : null,
  };
}
