import { ENTITLED_STATES } from '@homefolk/contract/rules/premium';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@homefolk/contract/rules/time';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { recordSubscription } from './entitlements';

const BATCH_SIZE = 1000;
/** Longer than the job's interval, so that a renewal is read before premium lapses. */
const EXPIRY_LOOKAHEAD_MS = 10 * MINUTE_MS;
/** Google keeps a token readable this long after its expiry, during which a held payment can recover. */
const TOKEN_LIFETIME_MS = 60 * DAY_MS;

function listDueEntitlements({ db }: Context, now: Date) {
  return db.query<{ subscriptionId: string }>(sql`
    SELECT subscription_id
    FROM entitlements
    WHERE store = 'google' AND NOT is_retired AND state <> 'refunded'
      AND expires_at > ${addMilliseconds(now, -TOKEN_LIFETIME_MS)}
      AND (
        observed_at <= ${addMilliseconds(now, -DAY_MS)}
        OR (state = ANY (${ENTITLED_STATES}) AND expires_at <= ${addMilliseconds(now, EXPIRY_LOOKAHEAD_MS)})
      )
    ORDER BY expires_at
    LIMIT ${BATCH_SIZE}`);
}

/** Google sends this server no notifications, so each token is read again daily and at its expiry. */
export async function refreshGoogleEntitlements(
  context: Context,
): Promise<void> {
  const { receiptCheckers, googleRefunds } = context.gateways;
  const now = context.clock.now();
  const dueEntitlements = await listDueEntitlements(context, now);
  if (!receiptCheckers.google || dueEntitlements.length === 0) {
    return;
  }
  // A revoked purchase reads as expired, and only this list tells the two apart.
  const voidedTokens = new Set(await googleRefunds?.listVoidedTokens(now));
  for (const { subscriptionId } of dueEntitlements) {
    try {
      const subscription = await receiptCheckers.google.checkReceipt(
        subscriptionId,
        now,
      );
      if (subscription) {
        const isRefunded =
          subscription.state === 'expired' && voidedTokens.has(subscriptionId);
        await recordSubscription(
          context,
          isRefunded ? { ...subscription, state: 'refunded' } : subscription,
        );
        await subscription.acknowledge?.();
      }
    } catch (error) {
      context.logger.error({ error }, 'reading a Google purchase failed');
    }
  }
}
