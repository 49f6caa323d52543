import type { Message, MessagePage } from '@homefolk/contract';
import {
  mergeChanges,
  mergeMessages,
} from '@homefolk/contract/rules/messageMerge';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../services/apiClient';
import type { SocketConnection } from '../../services/socketConnection';
import { updateCachedQueries } from '../updateCachedQueries';
import { createPersistenceOptions, fitsOfflineCache } from '../offlineCache';

const MAX_PERSISTED_MESSAGE_COUNT = 100;
/** Media URLs are signed and expire, and a catch-up does not renew them. */
const MAX_CATCH_UP_AGE_MS = DAY_MS;
const MESSAGE_EVENTS = [
  'message:new',
  'message:updated',
  'message:deleted',
] as const;

/** A contiguous range of a channel's messages. */
export interface Timeline extends MessagePage {
  /** When its first page was fetched, in milliseconds since the epoch. */
  fetchedAt: number;
}

/** Selects a timeline's first page. Null selects the newest messages. */
export type TimelineAnchor = { around: string } | { afterSeq: number } | null;

/** Returns the newest messages that fit in one stored value. */
export function trimTimeline(timeline: Timeline): Timeline {
  let trimmed = timeline;
  let maxCount = MAX_PERSISTED_MESSAGE_COUNT;
  do {
    if (trimmed.items.length > maxCount) {
      trimmed = {
        ...trimmed,
        items: trimmed.items.slice(-maxCount),
        hasOlder: true,
      };
    }
    maxCount = Math.floor(maxCount / 2);
  } while (maxCount > 0 && !fitsOfflineCache(trimmed));
  return trimmed;
}

/** The query fetches one page at first. A refetch catches up on changes to what is loaded. */
export function getTimelineOptions(
  api: ApiClient,
  channelId: string,
  anchor: TimelineAnchor,
) {
  const params = { id: channelId };
  return queryOptions({
    queryKey: ['messages', 'timeline', channelId, anchor],
    async queryFn({ client, queryKey, signal }): Promise<Timeline> {
      const loaded = client.getQueryData<Timeline>(queryKey);
      if (loaded && Date.now() - loaded.fetchedAt < MAX_CATCH_UP_AGE_MS) {
        const changes = await api.request('GET /channels/:id/changes', {
          params,
          query: loaded.checkpoint,
          signal,
        });
        // Live events and paging may have extended the timeline during the request.
        const current = client.getQueryData<Timeline>(queryKey) ?? loaded;
        const merged = mergeChanges(current, changes);
        if (merged) {
          return { ...current, ...merged };
        }
      }
      const page = await api.request('GET /channels/:id/messages', {
        params,
        query: anchor ?? {},
        signal,
      });
      return { ...page, fetchedAt: Date.now() };
    },
    staleTime: 0,
    // The merge functions keep each unchanged message's identity, which sharing by index would lose.
    structuralSharing: false,
    ...(anchor === null ? createPersistenceOptions(trimTimeline) : {}),
  });
}

/** Merges a new or changed message into every loaded timeline of its channel. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateCachedQueries<Timeline>(
    queryClient,
    ['messages', 'timeline', message.channelId],
    timeline => ({ ...timeline, ...mergeMessages(timeline, [message]) }),
  );
}

export function removeSenderMessages(
  queryClient: QueryClient,
  senderId: string,
): void {
  updateCachedQueries<Timeline>(
    queryClient,
    ['messages', 'timeline'],
    timeline => ({
      ...timeline,
      items: timeline.items.filter(message => message.senderId !== senderId),
    }),
  );
}

/** Calls `listener` with each new, changed or deleted message. Returns the unsubscribe function. */
export function subscribeToMessages(
  socket: SocketConnection,
  listener: (message: Message) => void,
) {
  const unsubscribes = MESSAGE_EVENTS.map(name => socket.on(name, listener));
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
