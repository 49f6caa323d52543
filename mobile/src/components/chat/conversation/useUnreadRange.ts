import type { Channel } from '@homefolk/contract';
import { useMemo, useState } from 'react';
import type { UnreadRange } from './timelineRows';

/** Follows `channel` until `isSettled` is first true, so that the divider stays while the member reads. */
export function useUnreadRange(
  channel: Channel,
  isSettled: boolean,
): UnreadRange | null {
  const [openedChannel, setOpenedChannel] = useState<Channel>();
  if (isSettled && !openedChannel) {
    setOpenedChannel(channel);
  }
  const { unreadCount, readSeq, lastMessage } = openedChannel ?? channel;
  const lastSeq = lastMessage?.seq ?? 0;

  return useMemo(
    () => (unreadCount > 0 ? { readSeq, lastSeq } : null),
    [unreadCount, readSeq, lastSeq],
  );
}
