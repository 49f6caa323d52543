import type { Store } from '@homefolk/contract/rules/premium';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import type { ReceiptGateways } from '../../server/src/gateways/receipts';
import type { ReceiptChecker } from '../../server/src/gateways/receipts/receiptChecker';
import { LOCAL_RECEIPT_PREFIX, type LocalReceipt } from './localReceipt';

function createLocalReceiptChecker(store: Store): ReceiptChecker {
  return {
    async checkReceipt(receipt, now) {
      if (!receipt.startsWith(LOCAL_RECEIPT_PREFIX)) {
        return undefined;
      }
      const { productId, memberId, purchasedAt }: LocalReceipt = JSON.parse(
        receipt.slice(LOCAL_RECEIPT_PREFIX.length),
      );
      const dayCount = productId === 'premium_yearly' ? 365 : 30;
      return {
        store,
        id: receipt,
        productId,
        purchaserId: memberId,
        state: 'active',
        expiresAt: addMilliseconds(new Date(purchasedAt), dayCount * DAY_MS),
        observedAt: now,
      };
    },
  };
}

/** Accepts the unsigned receipts of the local Billing. */
export function createLocalReceiptGateways(): ReceiptGateways {
  return {
    receiptCheckers: {
      apple: createLocalReceiptChecker('apple'),
      google: createLocalReceiptChecker('google'),
    },
  };
}
