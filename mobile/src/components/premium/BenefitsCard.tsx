import { PREMIUM_DAILY_REQUEST_LIMIT } from '@homefolk/contract/rules/requests';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { SettingsCard, SettingsRow } from '../ui';

export function BenefitsCard() {
  const { t } = useTranslation('premium');
  return (
    <SettingsCard>
      <SettingsRow
        icon={UserPlus}
        tone="gold"
        title={t('benefits.requests')}
        subtitle={t('benefits.requestsHint', {
          limit: PREMIUM_DAILY_REQUEST_LIMIT,
        })}
      />
      <SettingsRow
        icon={SlidersHorizontal}
        tone="gold"
        title={t('benefits.filters')}
        subtitle={t('benefits.filtersHint')}
      />
      <SettingsRow
        icon={EyeOff}
        tone="gold"
        title={t('benefits.privateBrowsing')}
        subtitle={t('benefits.privateBrowsingHint')}
      />
      <SettingsRow
        icon={Zap}
        tone="gold"
        title={t('benefits.boost')}
        subtitle={t('benefits.boostHint')}
      />
    </SettingsCard>
  );
}
