import type { NotificationSettings } from '@homefolk/contract';
import { useQueryClient } from '@tanstack/react-query';
import { getRouteQueryKey, useRouteMutation, useRouteQuery } from '..';

const SETTINGS_KEY = getRouteQueryKey('me', 'GET /me/notification-settings');

export function useNotificationSettings() {
  return useRouteQuery({
    resource: 'me',
    route: 'GET /me/notification-settings',
    isPersisted: true,
  });
}

export function useUpdateNotificationSettings(onError: (error: Error) => void) {
  const queryClient = useQueryClient();
  return useRouteMutation('PATCH /me/notification-settings', {
    // Mutations of one scope run in order, so the last response holds every change.
    scope: { id: 'notificationSettings' },
    onSuccess: settings =>
      queryClient.setQueriesData<NotificationSettings>(
        { queryKey: SETTINGS_KEY },
        settings,
      ),
    onError,
  });
}
