import type { ChannelDetail } from '@homefolk/contract';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useIsOnline, usePagedRouteQuery, useRouteQuery } from '..';
import { findListedChannel } from './channelCache';

export function useChannels(searchText: string) {
  const isOnline = useIsOnline();
  const q = searchText.trim();
  return usePagedRouteQuery(
    {
      resource: 'channels',
      route: 'GET /channels',
      input: q ? { query: { q } } : undefined,
      isPersisted: q === '',
    },
    { placeholderData: isOnline ? keepPreviousData : undefined },
  );
}

/** Until the details load, the data is what the chats list knows about the channel. */
export function useChannel(channelId: string) {
  const queryClient = useQueryClient();

  function getPlaceholder(): ChannelDetail | undefined {
    const channel = findListedChannel(queryClient, channelId);
    return (
      channel && {
        ...channel,
        members: [],
        pinnedMessage: null,
        isAdmin: false,
        canPin: false,
      }
    );
  }

  return useRouteQuery(
    {
      resource: 'channels',
      route: 'GET /channels/:id',
      input: { params: { id: channelId } },
      isPersisted: true,
    },
    { placeholderData: getPlaceholder },
  );
}

export function useUnreadTotal(): number {
  const { data } = useRouteQuery({
    resource: 'channels',
    route: 'GET /channels/unread',
    isPersisted: true,
  });
  return data?.totalUnreadCount ?? 0;
}
