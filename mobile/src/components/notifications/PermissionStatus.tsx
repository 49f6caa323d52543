import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { useHasNotificationPermission } from '../../queries/notifications/permission';
import { Notice, SettingsCard, SettingsRow, useToast } from '../ui';
import { PermissionNotice } from './PermissionNotice';

/** Says whether pushes can reach this phone, and leads to the phone's settings. */
export function PermissionStatus() {
  const { t } = useTranslation(['notifications', 'common']);
  const { pushGateway, links } = useDevice();
  const { showError } = useToast();
  const hasPermission = useHasNotificationPermission();

  if (!pushGateway) {
    return <Notice tone="neutral" message={t('permission.unavailable')} />;
  }
  if (!hasPermission) {
    return <PermissionNotice />;
  }
  return (
    <SettingsCard>
      <SettingsRow
        icon={BellRing}
        title={t('common:openSettings')}
        subtitle={t('permission.on')}
        onPress={() => links.openSettings().catch(showError)}
      />
    </SettingsCard>
  );
}
