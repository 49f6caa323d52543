import type { EntitlementState, Store } from '@homefolk/contract/rules/premium';

/** A subscription as its store reported it at `observedAt`. */
export interface Subscription {
  store: Store;
  id: string;
  productId: string;
  /** The member whom the app named at the purchase. Absent for a code redeemed in the store. */
  purchaserId?: string;
  state: EntitlementState;
  expiresAt: Date;
  observedAt: Date;
  /** The subscription that this one replaced. */
  replacedId?: string;
  /** Present while the store awaits confirmation that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

export interface ReceiptChecker {
  /** Returns undefined for a receipt that is forged or belongs to another app. Rejects if the store is unreachable. */
  checkReceipt(receipt: string, now: Date): Promise<Subscription | undefined>;
}
