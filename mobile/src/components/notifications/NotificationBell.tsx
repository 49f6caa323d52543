import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useUnreadNotificationCount } from '../../queries/notifications/notifications';
import { IconButton } from '../ui';

export function NotificationBell() {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  const label = t('notifications');
  return (
    <IconButton
      variant="raised"
      icon={Bell}
      label={
        unreadCount > 0
          ? t('tabWithBadge', { label, value: unreadCount })
          : label
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
