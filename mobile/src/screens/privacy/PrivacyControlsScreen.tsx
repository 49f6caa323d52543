import { REQUEST_POLICIES } from '@homefolk/contract/rules/profile';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrivateBrowsingRow } from '../../components/privacy/PrivateBrowsingRow';
import {
  ChoiceRow,
  Header,
  Notice,
  Screen,
  SectionLabel,
  SettingsCard,
  SettingsRow,
  SwitchRow,
  useToast,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { usePrivacyControl } from '../../queries/privacy/usePrivacyControl';

function VisibilitySection() {
  const { t } = useTranslation(['privacy', 'discovery']);
  const { navigate } = useAppNavigation();
  const { privateBrowsing, locationMode } = useMe();
  const pause = usePrivacyControl('paused', useToast().showError);

  return (
    <>
      <SectionLabel>{t('controls.visibilitySection')}</SectionLabel>
      <SettingsCard>
        <SwitchRow
          icon={CirclePause}
          title={t('controls.pause')}
          subtitle={t('controls.pauseHint')}
          isOn={pause.value}
          isDisabled={pause.isSaving}
          onChange={pause.saveValue}
        />
        <PrivateBrowsingRow subtitle={t('controls.privateBrowsingHint')} />
        <SettingsRow
          icon={MapPin}
          title={t('discovery:location.title')}
          subtitle={
            locationMode
              ? t(`discovery:location.modes.${locationMode}`)
              : undefined
          }
          onPress={() => navigate('Location')}
        />
      </SettingsCard>
      {(pause.value || privateBrowsing) && (
        <Notice
          icon={ShieldCheck}
          title={t('controls.hiddenTitle')}
          message={t('controls.hiddenMessage')}
        />
      )}
    </>
  );
}

function RequestPolicySection() {
  const { t } = useTranslation('privacy');
  const policy = usePrivacyControl('requestPolicy', useToast().showError);
  const label = t('controls.requestsSection');

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label}>
        <SettingsCard>
          {REQUEST_POLICIES.map(option => (
            <ChoiceRow
              key={option}
              role="radio"
              title={t(`controls.requestPolicies.${option}`)}
              isSelected={option === policy.value}
              isDisabled={policy.isSaving}
              onPress={() => policy.saveValue(option)}
            />
          ))}
        </SettingsCard>
      </View>
    </>
  );
}

function OtherMembersSection() {
  const { t } = useTranslation(['privacy', 'accounts', 'discovery']);
  const { navigate } = useAppNavigation();
  const verifiedOnly = usePrivacyControl(
    'showVerifiedOnly',
    useToast().showError,
  );

  return (
    <>
      <SectionLabel>{t('controls.othersSection')}</SectionLabel>
      <SettingsCard>
        <SwitchRow
          icon={BadgeCheck}
          title={t('discovery:filters.verifiedOnly')}
          subtitle={t('discovery:filters.alsoInFeed')}
          isOn={verifiedOnly.value}
          isDisabled={verifiedOnly.isSaving}
          onChange={verifiedOnly.saveValue}
        />
        <SettingsRow
          icon={Ban}
          title={t('accounts:settings.blocked')}
          onPress={() => navigate('BlockedMembers')}
        />
        <SettingsRow
          icon={EyeOff}
          title={t('accounts:settings.hidden')}
          onPress={() => navigate('HiddenMembers')}
        />
      </SettingsCard>
    </>
  );
}

export function PrivacyControlsScreen() {
  const { t } = useTranslation('accounts');
  return (
    <Screen
      isScrollable
      header={<Header title={t('settings.privacyControls')} />}
    >
      <VisibilitySection />
      <RequestPolicySection />
      <OtherMembersSection />
    </Screen>
  );
}
