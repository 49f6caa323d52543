export type BillingStore = 'apple' | 'google';

export interface BillingProduct {
  productId: string;
  period: 'month' | 'year';
  /** The store's formatted price, which the app shows unchanged. */
  priceText: string;
  /** The price in millionths of `currencyCode`, for comparing plans. */
  priceMicros: number;
  currencyCode: string;
}

export interface StorePurchase {
  store: BillingStore;
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' }
  /** The store awaits a payment or an approval. `restore` returns the purchase once it completes. */
  | { status: 'pending' };

export interface BillingCustomer {
  /** Sent as Apple's `appAccountToken` or Google's `obfuscatedAccountId`, to bind a receipt to one account. */
  memberId: string;
  /** The member's current country. The real stores price by the store account's country instead. */
  countryCode: string;
}

/** The app stores' billing. Each method rejects if the store fails. */
export interface Billing {
  getProducts(customer: BillingCustomer): Promise<BillingProduct[]>;
  purchase(
    productId: string,
    customer: BillingCustomer,
  ): Promise<PurchaseResult>;
  /** Returns the store account's current subscriptions. */
  restore(): Promise<StorePurchase[]>;
}
