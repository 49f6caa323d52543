import { ENTITLED_STATES, type Store } from '@homefolk/contract/rules/premium';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { getPremiumStatus, recordSubscription } from './entitlements';

/** The app keeps a receipt that gets `unavailable`, and sends it again. */
function throwStoreUnavailable({ logger }: Context, error: unknown): never {
  logger.error({ error }, 'store request failed');
  throw new ApiError('unavailable', 'The store did not answer; retry later');
}

export async function redeemReceipt(
  context: Context,
  userId: string,
  store: Store,
  receipt: string,
): Promise<void> {
  const now = context.clock.now();
  const subscription = await context.gateways.receiptCheckers[store]
    ?.checkReceipt(receipt, now)
    .catch(error => throwStoreUnavailable(context, error));
  if (
    !subscription ||
    !ENTITLED_STATES.includes(subscription.state) ||
    subscription.expiresAt <= now
  ) {
    throw new ApiError(
      'invalid_receipt',
      `receipt is not a current ${store} subscription that this server can verify`,
    );
  }
  if ((await recordSubscription(context, subscription, userId)) !== userId) {
    throw new ApiError('receipt_in_use', 'receipt belongs to another account');
  }
  await subscription
    .acknowledge?.()
    .catch(error => throwStoreUnavailable(context, error));

  const { entitlement } = await getPremiumStatus(context, userId);
  if (entitlement && !ENTITLED_STATES.includes(entitlement.state)) {
    throw new ApiError(
      'invalid_receipt',
      `receipt was issued before its subscription became ${entitlement.state}`,
    );
  }
}

/** A repeated notification changes nothing, so none needs to be remembered. */
export async function receiveAppleNotification(
  context: Context,
  signedPayload: string,
): Promise<void> {
  const notification =
    await context.gateways.appleNotifications?.checkNotification(signedPayload);
  if (!notification) {
    throw new ApiError(
      'invalid_receipt',
      'signedPayload was not signed by Apple for this app',
    );
  }
  if (notification.subscription) {
    await recordSubscription(context, notification.subscription);
  }
}
