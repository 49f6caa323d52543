import { useAppNavigation } from '../../navigation';
import { useMarkNotificationRead } from '../../queries/notifications/notifications';
import { isApiError } from '../../services/apiError';
import { useSheets, useToast } from '../ui';
import {
  openNotificationTarget,
  type NotificationTarget,
} from './openNotificationTarget';

/** Returns the function that opens a notification's target and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const { closeAllSheets } = useSheets();
  const { showError } = useToast();
  const { mutate: markRead } = useMarkNotificationRead();

  return async (notification: NotificationTarget & { id?: string }) => {
    if (!(await closeAllSheets())) {
      return;
    }
    openNotificationTarget(navigation, notification);
    if (notification.id) {
      markRead(
        { params: { id: notification.id } },
        {
          onError(error) {
            // Every other target has its own screen, which says that it is no longer available.
            if (
              notification.targetType === 'request' &&
              isApiError(error, 'not_found')
            ) {
              showError(error);
            }
          },
        },
      );
    }
  };
}
