import type { PostComment } from '@homefolk/contract';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';
import type { CommentPayload } from './outboxSenders';

/** `key` stays the same when an unsent comment becomes a sent one. */
export type ThreadRow = { key: string; threadSeq: number } & (
  | { type: 'sent'; comment: PostComment }
  | { type: 'unsent'; entry: OutboxEntry<CommentPayload> }
);

function toSentRow(comment: PostComment): ThreadRow {
  const key = comment.clientId ?? comment.id;
  return { type: 'sent', key, threadSeq: comment.threadSeq, comment };
}

function toUnsentRow(entry: OutboxEntry<CommentPayload>): ThreadRow {
  const threadSeq =
    entry.payload.replyTarget?.threadSeq ?? Number.MAX_SAFE_INTEGER;
  return { type: 'unsent', key: entry.clientId, threadSeq, entry };
}

/** Puts `comment` first, whether or not `rows` holds it. A top-level comment takes its replies along. */
function moveToTop(rows: ThreadRow[], comment: PostComment): ThreadRow[] {
  const firstRow = toSentRow({ ...comment, isNested: false });
  const otherRows = rows.filter(row => row.key !== firstRow.key);
  return [
    firstRow,
    ...otherRows.filter(row => row.threadSeq === comment.seq),
    ...otherRows.filter(row => row.threadSeq !== comment.seq),
  ];
}

/** Merges sorted `comments` with the member's unsent ones. The helpful comment comes first. */
export function createThreadRows(
  comments: readonly PostComment[],
  entries: readonly OutboxEntry<CommentPayload>[],
  helpfulComment: PostComment | null,
): ThreadRow[] {
  const unsentEntries = entries.filter(
    entry => !comments.some(comment => comment.clientId === entry.clientId),
  );
  const rows = [
    ...comments.map(toSentRow),
    ...unsentEntries.map(toUnsentRow),
  ].sort((first, second) => first.threadSeq - second.threadSeq);
  return helpfulComment ? moveToTop(rows, helpfulComment) : rows;
}
