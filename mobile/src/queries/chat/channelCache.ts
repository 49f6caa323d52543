import type {
  Channel,
  ChannelDetail,
  Message,
  Page,
  UnreadState,
} from '@homefolk/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updateCachedPages, updateCachedQueries } from '../updateCachedQueries';
import { getRouteQueryKey } from '../routeQuery';

type ChannelPages = InfiniteData<Page<Channel>>;

/** The key of the whole list. As a filter, it also matches searches. */
export const CHANNEL_LIST_KEY = getRouteQueryKey('channels', 'GET /channels');
export const UNREAD_TOTAL_KEY = getRouteQueryKey(
  'channels',
  'GET /channels/unread',
);

export function getChannelKey(channelId: string) {
  return getRouteQueryKey('channels', 'GET /channels/:id', {
    params: { id: channelId },
  });
}

function findChannel(list: ChannelPages | undefined, channelId: string) {
  return list?.pages
    .flatMap(page => page.items)
    .find(({ id }) => id === channelId);
}

export function findListedChannel(queryClient: QueryClient, channelId: string) {
  return findChannel(queryClient.getQueryData(CHANNEL_LIST_KEY), channelId);
}

/** Changes a channel in the lists and in its own query. `getChanges` must be idempotent. */
export function updateChannel(
  queryClient: QueryClient,
  channelId: string,
  getChanges: (channel: Channel) => Partial<Channel>,
): void {
  updateCachedPages<Channel>(queryClient, CHANNEL_LIST_KEY, channels =>
    channels.map(channel =>
      channel.id === channelId
        ? { ...channel, ...getChanges(channel) }
        : channel,
    ),
  );
  updateCachedQueries<ChannelDetail>(
    queryClient,
    getChannelKey(channelId),
    channel => ({ ...channel, ...getChanges(channel) }),
  );
}

function moveChannelToTop(list: ChannelPages, channelId: string): ChannelPages {
  const channel = findChannel(list, channelId);
  if (!channel) {
    return list;
  }
  const pages = list.pages.map((page, pageIndex) => {
    const others = page.items.filter(item => item !== channel);
    return { ...page, items: pageIndex === 0 ? [channel, ...others] : others };
  });
  return { ...list, pages };
}

export function countsAsUnread(message: Message, viewerId: string): boolean {
  return message.senderId !== viewerId && message.type !== 'system';
}

export function cacheLastMessage(
  queryClient: QueryClient,
  message: Message,
  viewerId: string,
): void {
  updateChannel(queryClient, message.channelId, channel => {
    if (message.seq <= (channel.lastMessage?.seq ?? 0)) {
      return {};
    }
    const isUnread =
      countsAsUnread(message, viewerId) && message.seq > channel.readSeq;
    return {
      lastMessage: message,
      updatedAt: message.sentAt,
      unreadCount: channel.unreadCount + (isUnread ? 1 : 0),
    };
  });
  updateCachedQueries<ChannelPages>(queryClient, CHANNEL_LIST_KEY, list =>
    moveChannelToTop(list, message.channelId),
  );
}

/** Updates the channel's preview if `message` is a later version of its last message. */
export function cacheLastMessageChange(
  queryClient: QueryClient,
  message: Message,
): void {
  updateChannel(queryClient, message.channelId, ({ lastMessage }) =>
    lastMessage?.id === message.id && lastMessage.version < message.version
      ? { lastMessage: message }
      : {},
  );
}

export function cacheUnreadState(
  queryClient: QueryClient,
  { channelId, readSeq, unreadCount, totalUnreadCount }: UnreadState,
): void {
  updateChannel(queryClient, channelId, channel =>
    readSeq > channel.readSeq ? { readSeq, unreadCount } : {},
  );
  queryClient.setQueryData(UNREAD_TOTAL_KEY, { totalUnreadCount });
}
