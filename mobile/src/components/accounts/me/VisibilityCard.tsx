import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useMe } from '../../../queries';
import { PrivateBrowsingRow } from '../../privacy/PrivateBrowsingRow';
import { SettingsCard, SettingsRow } from '../../ui';

function BoostRow() {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { isPremium, boostUntil } = useMe();
  const isBoosted = boostUntil !== null && Date.parse(boostUntil) > Date.now();

  return (
    <SettingsRow
      icon={Zap}
      tone="gold"
      title={t('me.boost')}
      subtitle={
        isBoosted
          ? t('me.boostedUntil', { time: formatDateTime(boostUntil) })
          : t('me.boostHint')
      }
      isLocked={!isPremium}
      onPress={() =>
        isPremium
          ? navigation.navigate('Boost')
          : navigation.navigate('Upgrade', { reason: 'boost' })
      }
    />
  );
}

export function VisibilityCard() {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { verification } = useMe();

  return (
    <SettingsCard>
      <SettingsRow
        icon={BadgeCheck}
        title={verification === 'approved' ? t('me.verified') : t('me.verify')}
        subtitle={t(`me.verificationStatuses.${verification}`)}
        onPress={() => navigation.navigate('Verification')}
      />
      <PrivateBrowsingRow subtitle={t('me.privateBrowsingHint')} />
      <BoostRow />
    </SettingsCard>
  );
}
