import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { MeContext } from '../../queries/useMe';
import { ManageSubscriptionButton } from '../premium/ManageSubscriptionButton';
import { Notice, SettingsCard, SettingsRow } from '../ui';

export function DeletionConsequences() {
  const { t } = useTranslation('privacy');
  const { platform } = useDevice().info;
  // A suspended or banned member's plan is unknown, and they may still be paying.
  const canHaveSubscription = useContext(MeContext)?.isPremium ?? true;

  return (
    <>
      <SettingsCard>
        <SettingsRow
          icon={EyeOff}
          tone="neutral"
          title={t('deletion.hidden')}
          subtitle={t('deletion.hiddenHint')}
        />
        <SettingsRow
          icon={Trash}
          tone="alert"
          title={t('deletion.erased')}
          subtitle={t('deletion.erasedHint')}
        />
      </SettingsCard>
      <Notice
        tone="gold"
        icon={Crown}
        message={t('deletion.subscriptionWarning')}
      />
      {canHaveSubscription && (
        <ManageSubscriptionButton
          store={platform === 'ios' ? 'apple' : 'google'}
        />
      )}
    </>
  );
}
