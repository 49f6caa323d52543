import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillingProduct } from '../../device';
import { useFormatters } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { ChoiceRow, StatusBadge } from '../ui';

const MONTHS_PER_YEAR = 12;
const MIN_ADVERTISED_SAVING = 0.05;

interface PlanCardsProps {
  products: BillingProduct[];
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

/** Returns the fraction that a yearly `product` saves against paying monthly. */
function getSaving(
  product: BillingProduct,
  products: BillingProduct[],
): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  return product.period === 'year' && monthlyProduct
    ? 1 - product.priceMicros / (MONTHS_PER_YEAR * monthlyProduct.priceMicros)
    : 0;
}

export function PlanCards({ products, selectedId, onSelect }: PlanCardsProps) {
  const { t } = useTranslation('premium');
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {products.map(product => {
        const isSelected = product.productId === selectedId;
        const saving = getSaving(product, products);
        return (
          <View
            key={product.productId}
            style={[
              styles.plan,
              {
                backgroundColor: colors.card,
                borderColor: isSelected ? colors.brand : colors.line,
              },
            ]}
          >
            <ChoiceRow
              role="radio"
              title={t(`plans.names.${product.period}`)}
              subtitle={t(`plans.prices.${product.period}`, {
                price: product.priceText,
              })}
              isSelected={isSelected}
              onPress={() => onSelect(product.productId)}
            />
            {saving >= MIN_ADVERTISED_SAVING && (
              <View style={styles.saving}>
                <StatusBadge
                  label={t('plans.saving', { percent: formatPercent(saving) })}
                />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.lg },
  plan: {
    borderWidth: 2,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
  },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    end: 56,
    pointerEvents: 'none',
  },
});
