import type { NotificationItem } from '@homefolk/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  useToast,
} from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../queries/notifications/notifications';
import { useHasNotificationPermission } from '../../queries/notifications/permission';

function getNotificationId({ id }: NotificationItem) {
  return id;
}

function renderNotification(notification: NotificationItem) {
  return <NotificationCard notification={notification} />;
}

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const { showError } = useToast();
  const { mutate: markAllRead, isPending } = useMarkAllNotificationsRead();
  return (
    <Button
      variant="tonal"
      size="small"
      icon={CheckCheck}
      label={t('markAllRead')}
      isLoading={isPending}
      onPress={() => markAllRead({}, { onError: showError })}
    />
  );
}

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { t } = useTranslation(['notifications', 'shell']);
  const { pushGateway } = useDevice();
  const notifications = useNotifications();
  const hasUnread = useUnreadNotificationCount() > 0;
  const isPushBlocked =
    useHasNotificationPermission() === false && pushGateway !== undefined;

  return (
    <Screen
      header={
        <Header
          title={t('shell:notifications')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        query={notifications}
        getKey={getNotificationId}
        renderItem={renderNotification}
        header={
          (isPushBlocked || hasUnread) && (
            <>
              {isPushBlocked && <PermissionNotice />}
              {hasUnread && <MarkAllReadButton />}
            </>
          )
        }
        empty={
          <EmptyState
            icon={Bell}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button
              label={t('findPeople')}
              onPress={() => navigation.navigate('Discover')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
