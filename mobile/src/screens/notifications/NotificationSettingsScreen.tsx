import type { NotificationSettings } from '@homefolk/contract';
import { NOTIFICATION_TYPES } from '@homefolk/contract/rules/notifications';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { PermissionStatus } from '../../components/notifications/PermissionStatus';
import { SettingSwitch } from '../../components/notifications/SettingSwitch';
import { TYPE_ICONS } from '../../components/notifications/typeIcons';
import {
  Header,
  QueryView,
  Screen,
  SectionLabel,
  SettingsCard,
  Text,
} from '../../components/ui';
import { useNotificationSettings } from '../../queries/notifications/settings';

function SettingSwitches({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation('notifications');
  return (
    <>
      <SectionLabel>{t('settings.lockScreen')}</SectionLabel>
      <SettingsCard>
        <SettingSwitch
          icon={Eye}
          title={t('settings.previews')}
          subtitle={t('settings.previewsHint')}
          isOn={settings.showsPreviews}
          toChanges={showsPreviews => ({ showsPreviews })}
        />
      </SettingsCard>
      <SectionLabel>{t('settings.types')}</SectionLabel>
      <SettingsCard>
        {NOTIFICATION_TYPES.map(type => (
          <SettingSwitch
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`types.${type}`)}
            isOn={settings.types[type] ?? true}
            toChanges={isOn => ({ types: { [type]: isOn } })}
          />
        ))}
      </SettingsCard>
      <Text variant="secondary">{t('settings.typesHint')}</Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotificationSettings();
  return (
    <Screen header={<Header title={t('settings.title')} />} isScrollable>
      <PermissionStatus />
      <QueryView query={query}>
        {settings => <SettingSwitches settings={settings} />}
      </QueryView>
    </Screen>
  );
}
