import type { Message } from '@homefolk/contract';
import { shallowEqual } from 'react-redux';
import { countCalendarDays } from '../../../i18n';
import { countsAsUnread } from '../../../queries/chat/channelCache';
import type { UnsentMessage } from '../../../queries/chat/outboxSenders';
import type { Timeline } from '../../../queries/chat/timeline';

/** The messages that were unread when the conversation opened: `readSeq < seq <= lastSeq`. */
export interface UnreadRange {
  readSeq: number;
  lastSeq: number;
}

export interface TimelineRow {
  /** Stays the same when an unsent message becomes a sent one. */
  key: string;
  item: Message | UnsentMessage;
  sentAt: string;
  isOwn: boolean;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** The row starts a run of consecutive messages from one sender. */
  isFirstOfRun: boolean;
}

interface RowSources {
  timeline: Pick<Timeline, 'items' | 'hasOlder' | 'hasNewer'> | undefined;
  unsentMessages: UnsentMessage[];
  unreadRange: UnreadRange | null;
  viewerId: string;
}

export function isSentMessage(item: Message | UnsentMessage): item is Message {
  return 'seq' in item;
}

function describeItem(item: Message | UnsentMessage, viewerId: string) {
  const { senderId, sentAt, system } = isSentMessage(item)
    ? item
    : { senderId: viewerId, sentAt: item.createdAt, system: undefined };
  return {
    // A clientId is unique only among one sender's messages.
    key: `${senderId}:${item.clientId}`,
    item,
    sentAt,
    isOwn: senderId === viewerId,
    runId: system ? null : senderId,
  };
}

const rowsByItem = new WeakMap<TimelineRow['item'], TimelineRow>();

/** Returns the previous object for an unchanged row, so that the list does not re-render its cell. */
function reuseRow(row: TimelineRow): TimelineRow {
  const previousRow = rowsByItem.get(row.item);
  if (previousRow && shallowEqual(previousRow, row)) {
    return previousRow;
  }
  rowsByItem.set(row.item, row);
  return row;
}

/** Returns the loaded messages, followed by the unsent ones if the timeline reaches the newest. */
export function createTimelineRows({
  timeline,
  unsentMessages,
  unreadRange,
  viewerId,
}: RowSources): TimelineRow[] {
  const { items = [], hasOlder = false, hasNewer = false } = timeline ?? {};
  const sent = items.map(item => describeItem(item, viewerId));
  const sentKeys = new Set(sent.map(({ key }) => key));
  const unsent = unsentMessages
    .map(item => describeItem(item, viewerId))
    .filter(({ key }) => !hasNewer && !sentKeys.has(key));
  const firstUnread =
    unreadRange &&
    items.find(
      message =>
        message.seq > unreadRange.readSeq &&
        message.seq <= unreadRange.lastSeq &&
        countsAsUnread(message, viewerId),
    );

  return [...sent, ...unsent].map(({ runId, ...row }, index, all) => {
    const previous = all[index - 1];
    const isFirstOfDay = previous
      ? countCalendarDays(previous.sentAt, row.sentAt) > 0
      : !hasOlder;
    const isFirstUnread = row.item === firstUnread;
    return reuseRow({
      ...row,
      isFirstOfDay,
      isFirstUnread,
      isFirstOfRun: isFirstOfDay || isFirstUnread || previous?.runId !== runId,
    });
  });
}
