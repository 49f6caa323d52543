import type { Message, MessageChanges, MessagePage } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { hideLimit, hideValue, sql } from '../../db/sql';
import { getCheckpoint } from './checkpoint';
import { loadMessages, visibleMessages } from './loadMessages';

const PAGE_SIZE = 50;
/** Past this many changes, fetching a page again is cheaper than catching up. */
const MAX_CATCH_UP_CHANGE_COUNT = 1000;

interface HistoryQuery {
  around?: string;
  beforeSeq?: number;
  afterSeq?: number;
}

/** A page holds up to `olderCount` messages below `pivotSeq` and `newerCount` from it upwards. */
interface PageBounds {
  pivotSeq: number;
  olderCount: number;
  newerCount: number;
}

async function getPageBounds(
  { db }: Context,
  channelId: string,
  { around, beforeSeq, afterSeq }: HistoryQuery,
): Promise<PageBounds> {
  if (around) {
    const target = await db.queryOptional<{ seq: number }>(
      sql`SELECT seq FROM messages WHERE id = ${around} AND channel_id = ${channelId} AND NOT deleted`,
    );
    return {
      pivotSeq: requireFound(target, 'Message').seq,
      olderCount: PAGE_SIZE / 2,
      newerCount: PAGE_SIZE / 2,
    };
  }
  if (afterSeq !== undefined) {
    return { pivotSeq: afterSeq + 1, olderCount: 0, newerCount: PAGE_SIZE };
  }
  return {
    pivotSeq: beforeSeq ?? Number.MAX_SAFE_INTEGER,
    olderCount: PAGE_SIZE,
    newerCount: 0,
  };
}

function toPage(
  messages: Message[],
  { pivotSeq, olderCount, newerCount }: PageBounds,
) {
  const pivotIndex = messages.filter(({ seq }) => seq < pivotSeq).length;
  const startIndex = Math.max(0, pivotIndex - olderCount);
  const endIndex = pivotIndex + newerCount;
  return {
    items: messages.slice(startIndex, endIndex),
    hasOlder: startIndex > 0,
    hasNewer: endIndex < messages.length,
  };
}

export async function getMessagePage(
  context: Context,
  viewerId: string,
  channelId: string,
  query: HistoryQuery,
): Promise<MessagePage> {
  const checkpoint = await getCheckpoint(context, viewerId, channelId);
  const bounds = await getPageBounds(context, channelId, query);
  const pivotSeq = hideValue(bounds.pivotSeq, 'bigint');
  // One extra message on each side shows whether more exist.
  const messages = await loadMessages(
    context,
    viewerId,
    channelId,
    sql`
    (${visibleMessages} AND seq < ${pivotSeq} ORDER BY seq DESC ${hideLimit(bounds.olderCount + 1)})
    UNION ALL
    (${visibleMessages} AND seq >= ${pivotSeq} ORDER BY seq ${hideLimit(bounds.newerCount + 1)})`,
  );
  if (query.around) {
    requireFound(
      messages.find(({ id }) => id === query.around),
      'Message',
    );
  }
  return { ...toPage(messages, bounds), checkpoint };
}

export async function getMessageChanges(
  context: Context,
  viewerId: string,
  channelId: string,
  since: { counter: number; viewKey?: string },
): Promise<MessageChanges> {
  const checkpoint = await getCheckpoint(context, viewerId, channelId);
  const changeCount = checkpoint.counter - since.counter;
  const hasViewChanged =
    since.viewKey !== undefined && since.viewKey !== checkpoint.viewKey;
  // The count is negative after the database is restored from a backup.
  if (
    hasViewChanged ||
    changeCount < 0 ||
    changeCount > MAX_CATCH_UP_CHANGE_COUNT
  ) {
    return { items: [], isComplete: false, checkpoint };
  }
  const firstSeq = hideValue(since.counter + 1, 'bigint');
  const missedRange = sql`${firstSeq} AND ${hideValue(checkpoint.counter, 'bigint')}`;
  const items = await loadMessages(
    context,
    viewerId,
    channelId,
    sql`
    ${visibleMessages} AND seq BETWEEN ${missedRange}
    UNION ALL
    ${visibleMessages} AND changed_seq BETWEEN ${missedRange} AND seq < ${firstSeq}`,
  );
  return { items, isComplete: true, checkpoint };
}
