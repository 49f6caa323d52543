import type { EntitlementState } from '@homefolk/contract/rules/premium';
import { z } from 'zod';
import {
  createGooglePlayApi,
  type GooglePlayApiOptions,
} from './googlePlayApi';
import type { ReceiptChecker } from './receiptChecker';

export interface GoogleRefundSource {
  /** Returns the purchase tokens that had an order voided in the last 30 days. */
  listVoidedTokens(now: Date): Promise<string[]>;
}

interface GooglePlayOptions extends GooglePlayApiOptions {
  acceptsTestPurchases: boolean;
}

/** A cancelled subscription stays entitled until its expiry time. No other state is entitled. */
const ENTITLED_STATES_BY_NAME: Record<string, EntitlementState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
};

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  testPurchase: z.object({}).optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z
    .object({ nextPageToken: z.string().optional() })
    .optional(),
});

export function createGooglePlay(
  options: GooglePlayOptions,
): ReceiptChecker & GoogleRefundSource {
  const callApi = createGooglePlayApi(options);
  return {
    async checkReceipt(purchaseToken, now) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const purchase = purchaseSchema
        .optional()
        .parse(await callApi('GET', `subscriptionsv2/${tokenPath}`, now));
      if (
        !purchase ||
        (purchase.testPurchase && !options.acceptsTestPurchases)
      ) {
        return undefined;
      }
      const [{ productId, expiryTime }] = purchase.lineItems;
      const entitledState = ENTITLED_STATES_BY_NAME[purchase.subscriptionState];
      async function acknowledgePurchase(): Promise<void> {
        await callApi(
          'POST',
          `subscriptions/${encodeURIComponent(productId)}/${tokenPath}:acknowledge`,
          now,
        );
      }
      const isUnacknowledged =
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        store: 'google',
        id: purchaseToken,
        productId,
        purchaserId:
          purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        state: entitledState ?? 'expired',
        expiresAt: expiryTime ?? now,
        observedAt: now,
        replacedId: purchase.linkedPurchaseToken,
        acknowledge:
          entitledState && isUnacknowledged ? acknowledgePurchase : undefined,
      };
    },

    async listVoidedTokens(now) {
      const purchaseTokens: string[] = [];
      let pageToken: string | undefined;
      do {
        // type=1 includes subscriptions.
        const query = new URLSearchParams({
          type: '1',
          ...(pageToken && { token: pageToken }),
        });
        const page = voidedPageSchema.parse(
          await callApi('GET', `voidedpurchases?${query}`, now),
        );
        purchaseTokens.push(
          ...page.voidedPurchases.map(purchase => purchase.purchaseToken),
        );
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return purchaseTokens;
    },
  };
}
