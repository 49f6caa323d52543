import { useEffect } from 'react';
import { useDevice } from '../../device';
import {
  useMessageNotificationSync,
  useUnreadNotificationCount,
} from '../../queries/notifications/notifications';
import { usePushRegistration } from '../../queries/notifications/usePushRegistration';
import { useIncomingPushes } from './useIncomingPushes';
import { usePermissionOffer } from './usePermissionOffer';

function useAppIconBadge(): void {
  const { notifications, crashReporter } = useDevice();
  const unreadCount = useUnreadNotificationCount();
  useEffect(() => {
    notifications.setBadgeCount(unreadCount).catch(crashReporter.recordError);
  }, [notifications, crashReporter, unreadCount]);
}

export function NotificationSync() {
  useMessageNotificationSync();
  useAppIconBadge();
  usePermissionOffer();
  usePushRegistration();
  useIncomingPushes();
  return null;
}
