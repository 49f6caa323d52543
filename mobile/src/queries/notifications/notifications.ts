import type { Message, NotificationItem } from '@homefolk/contract';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import {
  getRouteQueryKey,
  useMe,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSocketEvent,
} from '..';
import { countsAsUnread, findListedChannel } from '../chat/channelCache';
import { useBatchedRefetch } from '../useBatchedRefetch';
import { updateCachedPages } from '../updateCachedQueries';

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
  const refetchNotifications = useBatchedRefetch(['notifications']);

  function handleMessage(message: Message) {
    const isMuted = findListedChannel(queryClient, message.channelId)?.isMuted;
    if (countsAsUnread(message, viewerId) && !isMuted) {
      refetchNotifications();
    }
  }

  useSocketEvent('message:new', handleMessage);
  useSocketEvent('message:deleted', handleMessage);
  useSocketEvent('channel:unread', refetchNotifications);
}
