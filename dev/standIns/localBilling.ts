import countryToCurrency from 'country-to-currency';
import type {
  Billing,
  BillingProduct,
  Device,
  StorePurchase,
} from '../../mobile/src/device';
import { encodeLocalReceipt } from './localReceipt';

const PURCHASES_STORAGE_KEY = 'localBilling.purchases';
const MICROS_PER_UNIT = 1_000_000;

export const LOCAL_PLANS = [
  { productId: 'premium_monthly', period: 'month', price: 4.99 },
  { productId: 'premium_yearly', period: 'year', price: 39.99 },
] as const;

const currencyCodesByCountry: Record<string, string> = countryToCurrency;

/** Only the currency follows `countryCode`. The amounts are not converted. */
function createProducts(countryCode: string, locale: string): BillingProduct[] {
  const currencyCode = currencyCodesByCountry[countryCode] ?? 'USD';
  const priceFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
  });
  return LOCAL_PLANS.map(({ productId, period, price }) => ({
    productId,
    period,
    currencyCode,
    priceText: priceFormat.format(price),
    priceMicros: Math.round(price * MICROS_PER_UNIT),
  }));
}

export function createLocalBilling({
  info,
  storage,
  generateUuid,
}: Pick<Device, 'info' | 'storage' | 'generateUuid'>): Billing {
  return {
    getProducts: async ({ countryCode }) =>
      createProducts(countryCode, info.getLocale()),
    async purchase(productId, { memberId }) {
      const purchase: StorePurchase = {
        store: info.platform === 'ios' ? 'apple' : 'google',
        productId,
        receipt: encodeLocalReceipt({
          transactionId: generateUuid(),
          productId,
          memberId,
          purchasedAt: new Date().toISOString(),
        }),
      };
      await storage.setItem(PURCHASES_STORAGE_KEY, JSON.stringify([purchase]));
      return { status: 'purchased', purchase };
    },
    restore: async () =>
      JSON.parse((await storage.getItem(PURCHASES_STORAGE_KEY)) ?? '[]'),
  };
}
