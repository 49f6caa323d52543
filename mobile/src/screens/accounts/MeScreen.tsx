import Bookmark from 'lucide-react-native/icons/bookmark';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/accounts/me/HeroCard';
import { VisibilityCard } from '../../components/accounts/me/VisibilityCard';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { usePreferenceSheets } from '../../components/accounts/usePreferenceSheets';
import { TabHeader } from '../../components/app/TabHeader';
import {
  IconButton,
  Screen,
  SectionLabel,
  SettingsCard,
  SettingsRow,
} from '../../components/ui';
import { LOCALE_DETAILS } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { usePreferences } from '../../state/usePreferences';

export function MeScreen() {
  const { t } = useTranslation('accounts');
  const { navigate } = useAppNavigation();
  const me = useMe();
  const { locale, appearance } = usePreferences();
  const { showLanguageSheet, showAppearanceSheet } = usePreferenceSheets();
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      variant="raised"
      onPress={() => navigate('Settings')}
    />
  );

  return (
    <Screen
      isScrollable
      header={<TabHeader title={t('me.title')} actions={settingsButton} />}
    >
      <HeroCard />
      {me.paused && (
        <SettingsCard>
          <SettingsRow
            icon={CirclePause}
            tone="gold"
            title={t('me.paused')}
            onPress={() => navigate('PrivacyControls')}
          />
        </SettingsCard>
      )}
      {me.role === 'moderator' && (
        <SettingsCard>
          <SettingsRow
            icon={ShieldCheck}
            title={t('me.moderation')}
            onPress={() => navigate('ModerationQueue')}
          />
        </SettingsCard>
      )}

      <SectionLabel>{t('me.trustSection')}</SectionLabel>
      <VisibilityCard />

      <SectionLabel>{t('me.communitySection')}</SectionLabel>
      <SettingsCard>
        <SettingsRow
          icon={UsersRound}
          title={t('me.connections')}
          onPress={() => navigate('Connections')}
        />
        <SettingsRow
          icon={Bookmark}
          title={t('me.savedPosts')}
          onPress={() => navigate('SavedPosts')}
        />
        <SettingsRow
          icon={MapPin}
          title={t('me.location')}
          onPress={() => navigate('Location')}
        />
      </SettingsCard>

      <SectionLabel>{t('me.appSection')}</SectionLabel>
      <SettingsCard>
        <SettingsRow
          icon={Languages}
          title={t('language')}
          subtitle={LOCALE_DETAILS[locale].nativeName}
          onPress={showLanguageSheet}
        />
        <SettingsRow
          icon={Palette}
          title={t('appearance.title')}
          subtitle={t(`appearance.options.${appearance}`)}
          onPress={showAppearanceSheet}
        />
        <SignOutRow />
      </SettingsCard>
    </Screen>
  );
}
