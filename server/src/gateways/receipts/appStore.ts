import {
  Environment,
  SignedDataVerifier,
  Status,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { EntitlementState } from '@homefolk/contract/rules/premium';
import { z } from 'zod';
import type { ReceiptChecker, Subscription } from './receiptChecker';

export interface AppleNotificationChecker {
  /** Returns undefined for a forged payload. A valid one, such as a test, may hold no subscription. */
  checkNotification(
    signedPayload: string,
  ): Promise<{ subscription?: Subscription } | undefined>;
}

interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appId: number;
  acceptsTestPurchases: boolean;
}

const STATES_BY_STATUS: Record<number, EntitlementState> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.REVOKED]: 'refunded',
};

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  expiresDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

function toSubscription(payload: JWSTransactionDecodedPayload): Subscription {
  const transaction = transactionSchema.parse(payload);
  return {
    store: 'apple',
    id: transaction.originalTransactionId,
    productId: transaction.productId,
    purchaserId: transaction.appAccountToken,
    state: transaction.revocationDate ? 'refunded' : 'active',
    expiresAt: new Date(transaction.expiresDate),
    observedAt: new Date(transaction.signedDate),
  };
}

async function readNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<{ subscription?: Subscription }> {
  const { data, signedDate } =
    await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo || !data.status || !signedDate) {
    return {};
  }
  const subscription = toSubscription(
    await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
  );
  subscription.state = STATES_BY_STATUS[data.status] ?? 'expired';
  subscription.observedAt = new Date(signedDate);
  if (subscription.state === 'grace' && data.signedRenewalInfo) {
    const { gracePeriodExpiresDate } =
      await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
    subscription.expiresAt = new Date(
      gracePeriodExpiresDate ?? subscription.expiresAt,
    );
  }
  return { subscription };
}

/** Verifies signatures against `rootCertificate` alone, without calling Apple. */
export function createAppStore(
  options: AppStoreOptions,
): ReceiptChecker & AppleNotificationChecker {
  const { rootCertificate, bundleId, appId, acceptsTestPurchases } = options;
  const environments = acceptsTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        false,
        environment,
        bundleId,
        appId,
      ),
  );

  function readWithAnyVerifier<Result>(
    read: (verifier: SignedDataVerifier) => Promise<Result>,
  ) {
    return Promise.any(verifiers.map(read)).catch(() => undefined);
  }

  return {
    checkReceipt: receipt =>
      readWithAnyVerifier(async verifier =>
        toSubscription(await verifier.verifyAndDecodeTransaction(receipt)),
      ),
    checkNotification: signedPayload =>
      readWithAnyVerifier(verifier =>
        readNotification(verifier, signedPayload),
      ),
  };
}
