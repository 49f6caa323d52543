import type { PostComment } from '@homefolk/contract';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';
import type { CommentPayload } from './outboxSenders';

/** `key` stays the same when an unsent comment becomes a sent one. */
export type ThreadRow = { key: string; threadSeq: number } & (
  | { type: 'sent'; comment: PostComment }
  | { type: 'unsent'; entry: OutboxEntry<CommentPayload> }
);

/**
 * Merges sorted `comments` with the member's unsent ones. The comment `pinnedId` is shown above the
 * thread, so it is left out unless it has or is a reply.
 */
export function createThreadRows(
  comments: readonly PostComment[],
  entries: readonly OutboxEntry<CommentPayload>[],
  pinnedId: string | undefined,
): ThreadRow[] {
  const sentRows = comments.map<ThreadRow>(comment => ({
    type: 'sent',
    key: comment.clientId ?? comment.id,
    threadSeq: comment.threadSeq,
    comment,
  }));
  const unsentRows = entries
    .filter(entry => !sentRows.some(row => row.key === entry.clientId))
    .map<ThreadRow>(entry => ({
      type: 'unsent',
      key: entry.clientId,
      threadSeq:
        entry.payload.replyTarget?.threadSeq ?? Number.MAX_SAFE_INTEGER,
      entry,
    }));
  const rows = [...sentRows, ...unsentRows].sort(
    (first, second) => first.threadSeq - second.threadSeq,
  );
  const isPinned = (row: ThreadRow) =>
    row.type === 'sent' && row.comment.id === pinnedId;
  const sharesThread = (row: ThreadRow) =>
    rows.some(other => other !== row && other.threadSeq === row.threadSeq);
  return rows.filter(row => !isPinned(row) || sharesThread(row));
}
