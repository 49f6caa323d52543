import type { PremiumStatus } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { BenefitsCard } from '../../components/premium/BenefitsCard';
import { ManageSubscriptionButton } from '../../components/premium/ManageSubscriptionButton';
import { PremiumBanner } from '../../components/premium/PremiumBanner';
import { UpgradeOffer } from '../../components/premium/UpgradeOffer';
import { Header, Notice, QueryView, Screen } from '../../components/ui';
import { useDevice } from '../../device';
import { useFormatters } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useMe } from '../../queries';
import { usePremiumStatus } from '../../queries/premium/usePremiumStatus';

function SubscriptionNotice({
  premiumUntil,
  entitlement,
}: {
  premiumUntil: string;
  entitlement: PremiumStatus['entitlement'];
}) {
  const { t } = useTranslation('premium');
  const date = useFormatters().formatDate(premiumUntil);
  return entitlement?.state === 'grace' ? (
    <Notice
      tone="gold"
      title={t('grace.title')}
      message={t('grace.message', { date })}
    />
  ) : (
    <PremiumBanner
      title={t('active.title')}
      message={t('active.message', { date })}
    />
  );
}

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation('premium');
  const { isPremium, premiumUntil } = useMe();
  const { billing, info } = useDevice();
  const status = usePremiumStatus();
  const deviceStore = info.platform === 'ios' ? 'apple' : 'google';
  const reason = route.params?.reason;
  const banner = (
    <PremiumBanner
      title={t('premiumTitle')}
      message={reason && t(`reasons.${reason}`)}
    />
  );

  // A member must not pay for a receipt that this server cannot check.
  if (!isPremium && billing && status.data?.stores.includes(deviceStore)) {
    return <UpgradeOffer billing={billing} introduction={banner} />;
  }
  return (
    <Screen
      isScrollable
      header={
        <Header title={isPremium ? t('premiumTitle') : t('upgradeTitle')} />
      }
      footer={
        isPremium && (
          <ManageSubscriptionButton
            store={status.data?.entitlement?.store ?? deviceStore}
          />
        )
      }
    >
      {!isPremium && banner}
      <QueryView query={status}>
        {({ entitlement }) => (
          <>
            {isPremium && premiumUntil ? (
              <SubscriptionNotice
                premiumUntil={premiumUntil}
                entitlement={entitlement}
              />
            ) : (
              <Notice message={t('unavailable')} />
            )}
            <BenefitsCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
