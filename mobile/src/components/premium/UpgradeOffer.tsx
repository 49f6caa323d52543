import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Billing } from '../../device';
import { useAppNavigation } from '../../navigation';
import { useIsOnline, useOutboxEntries } from '../../queries';
import { receiptSender } from '../../queries/premium/receiptSender';
import {
  useProducts,
  usePurchase,
  useRestorePurchases,
} from '../../queries/premium/useBilling';
import { TextLink } from '../shared/TextLink';
import {
  Button,
  Header,
  ListSkeleton,
  QueryView,
  Row,
  Screen,
  Text,
  useToast,
} from '../ui';
import { BenefitsCard } from './BenefitsCard';
import { PlanCards } from './PlanCards';
import { ReceiptNotices } from './ReceiptNotices';

function PurchaseButton({
  billing,
  productId,
}: {
  billing: Billing;
  productId: string;
}) {
  const { t } = useTranslation('premium');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const purchase = usePurchase(billing);
  const isConfirming = useOutboxEntries(receiptSender).some(
    entry => entry.status !== 'failed',
  );

  function buyProduct() {
    purchase.mutate(productId, {
      onSuccess: status =>
        status === 'pending' &&
        showToast(t('paymentPending'), { kind: 'info' }),
      onError: () => showToast(t('storeFailed'), { kind: 'error' }),
    });
  }

  return (
    <Button
      label={t('purchase')}
      isLoading={purchase.isPending}
      isDisabled={!isOnline || isConfirming}
      onPress={buyProduct}
    />
  );
}

function RestoreButton({ billing }: { billing: Billing }) {
  const { t } = useTranslation('premium');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const restoration = useRestorePurchases(billing);

  function restorePurchases() {
    restoration.mutate(undefined, {
      onSuccess: purchaseCount =>
        purchaseCount === 0 &&
        showToast(t('nothingToRestore'), { kind: 'info' }),
      onError: () => showToast(t('storeFailed'), { kind: 'error' }),
    });
  }

  return (
    <Button
      label={t('restore')}
      variant="secondary"
      isLoading={restoration.isPending}
      isDisabled={!isOnline}
      onPress={restorePurchases}
    />
  );
}

export function UpgradeOffer({
  billing,
  introduction,
}: {
  billing: Billing;
  introduction: ReactNode;
}) {
  const { t } = useTranslation('premium');
  const { navigate } = useAppNavigation();
  const products = useProducts(billing);
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = chosenId ?? products.data?.[0]?.productId;
  const selectedProduct = products.data?.find(
    ({ productId }) => productId === selectedId,
  );

  return (
    <Screen
      isScrollable
      header={<Header title={t('upgradeTitle')} />}
      footer={
        selectedProduct && (
          <>
            <Text variant="secondaryStrong" align="center">
              {t(`plans.prices.${selectedProduct.period}`, {
                price: selectedProduct.priceText,
              })}
            </Text>
            <PurchaseButton
              billing={billing}
              productId={selectedProduct.productId}
            />
          </>
        )
      }
    >
      <ReceiptNotices />
      {introduction}
      <BenefitsCard />
      <QueryView query={products} skeleton={<ListSkeleton rowCount={2} />}>
        {data => (
          <PlanCards
            products={data}
            selectedId={selectedId}
            onSelect={setChosenId}
          />
        )}
      </QueryView>
      <Text variant="secondary">
        {products.data?.length === 0 ? t('unavailable') : t('renewalTerms')}
      </Text>
      <RestoreButton billing={billing} />
      <Row canWrap style={styles.links}>
        <TextLink
          label={t('terms')}
          onPress={() => navigate('Legal', { document: 'rules' })}
        />
        <TextLink
          label={t('privacy')}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
