import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import {
  Header,
  Screen,
  SectionLabel,
  SettingsCard,
  SettingsRow,
} from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import { useMe } from '../../queries';

const DOCUMENTS = [
  { document: 'rules', icon: HeartHandshake },
  { document: 'privacy', icon: FileLock },
  { document: 'child_safety', icon: ShieldCheck },
  { document: 'contact', icon: LifeBuoy },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['accounts', 'legal']);
  const { navigate } = navigation;
  const { isPremium } = useMe();
  const { appVersion } = useDevice().info;

  return (
    <Screen isScrollable header={<Header title={t('settings.title')} />}>
      <SectionLabel>{t('settings.accountSection')}</SectionLabel>
      <SettingsCard>
        <SettingsRow
          icon={Bell}
          title={t('settings.notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <SettingsRow
          icon={Crown}
          tone="gold"
          title={t('settings.subscription')}
          subtitle={
            isPremium ? t('settings.premiumPlan') : t('settings.freePlan')
          }
          onPress={() => navigate('Upgrade')}
        />
        <SettingsRow
          icon={KeyRound}
          title={t('identities.title')}
          onPress={() => navigate('SignInMethods')}
        />
        <SettingsRow
          icon={Smartphone}
          title={t('devices.title')}
          onPress={() => navigate('Devices')}
        />
      </SettingsCard>

      <SectionLabel>{t('settings.privacySection')}</SectionLabel>
      <SettingsCard>
        <SettingsRow
          icon={LockKeyhole}
          title={t('settings.privacyControls')}
          onPress={() => navigate('PrivacyControls')}
        />
        <SettingsRow
          icon={Ban}
          title={t('settings.blocked')}
          onPress={() => navigate('BlockedMembers')}
        />
        <SettingsRow
          icon={EyeOff}
          title={t('settings.hidden')}
          onPress={() => navigate('HiddenMembers')}
        />
        <SettingsRow
          icon={Download}
          title={t('settings.export')}
          onPress={() => navigate('ExportData')}
        />
      </SettingsCard>

      <SectionLabel>{t('settings.helpSection')}</SectionLabel>
      <SettingsCard>
        {DOCUMENTS.map(({ document, icon }) => (
          <SettingsRow
            key={document}
            icon={icon}
            title={t(`legal:titles.${document}`)}
            onPress={() => navigate('Legal', { document })}
          />
        ))}
        <SettingsRow
          icon={Info}
          title={t('about.title')}
          subtitle={t('about.version', { version: appVersion })}
          onPress={() => navigate('About')}
        />
      </SettingsCard>

      <SettingsCard>
        <SignOutRow />
        <SettingsRow
          icon={Trash}
          tone="alert"
          title={t('settings.deleteAccount')}
          onPress={() => navigate('DeleteAccount')}
        />
      </SettingsCard>
    </Screen>
  );
}
