import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { IconButton } from '../ui';

export function NotificationBell() {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="raised"
      icon={Bell}
      label={t('notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
