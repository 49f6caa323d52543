import type { Message, NotificationItem } from '@homefolk/contract';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import {
  getRouteQueryKey,
  invalidateResources,
  useMe,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSocketEvent,
} from '..';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { countsAsUnread, findListedChannel } from '../chat/channelCache';
import { updateCachedPages } from '../feed/updateCachedQueries';

const LIST_KEY = getRouteQueryKey('notifications', 'GET /notifications');

export function useNotifications() {
  return usePagedRouteQuery({
    resource: 'notifications',
    route: 'GET /notifications',
    input: { query: {} },
    isPersisted: true,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useRouteQuery({
    resource: 'notifications',
    route: 'GET /notifications/unread',
    isPersisted: true,
  });
  return data?.unreadCount ?? 0;
}

function cacheAsRead(queryClient: QueryClient, notificationId: string): void {
  updateCachedPages<NotificationItem>(queryClient, LIST_KEY, items =>
    items.map(item =>
      item.id === notificationId ? { ...item, read: true } : item,
    ),
  );
}

export function useMarkNotificationRead() {
  const queryClient = useQueryClient();
  return useRouteMutation('PUT /notifications/:id/read', {
    invalidates: ['notifications'],
    onMutate: ({ params }) => cacheAsRead(queryClient, params.id),
  });
}

export function useMarkAllNotificationsRead() {
  return useRouteMutation('PUT /notifications/read', {
    invalidates: ['notifications'],
  });
}

/** The server sends no `data:changed` for messages, so their own events refresh the list and the badge. */
export function useMessageNotificationSync(): void {
  const queryClient = useQueryClient();
  const viewerId = useMe().id;
  const [changeCount, countChange] = useReducer(count => count + 1, 0);
  const debouncedChangeCount = useDebouncedValue(changeCount);

  useEffect(() => {
    if (debouncedChangeCount > 0) {
      invalidateResources(queryClient, ['notifications']);
    }
  }, [queryClient, debouncedChangeCount]);

  function handleMessage(message: Message) {
    const isMuted = findListedChannel(queryClient, message.channelId)?.isMuted;
    if (countsAsUnread(message, viewerId) && !isMuted) {
      countChange();
    }
  }

  useSocketEvent('message:new', handleMessage);
  useSocketEvent('message:deleted', handleMessage);
  useSocketEvent('channel:unread', countChange);
}
