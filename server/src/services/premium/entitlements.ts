import { idSchema, type PremiumStatus } from '@homefolk/contract';
import { ENTITLED_STATES, STORES } from '@homefolk/contract/rules/premium';
import { runInTransaction, type Context } from '../../context';
import { lockKey } from '../../db/advisoryLock';
import { sql } from '../../db/sql';
import type { Subscription } from '../../gateways/receipts/receiptChecker';
import { lockMembers } from '../members/memberLock';
import { pauseLapsedPrivateProfiles } from './lapse';

type EntitlementRow = Pick<
  Subscription,
  'productId' | 'store' | 'state' | 'expiresAt'
>;

export async function getPremiumStatus(
  { db, clock, gateways }: Context,
  userId: string,
): Promise<PremiumStatus> {
  const row = await db.queryOptional<EntitlementRow>(sql`
    SELECT product_id, store, expires_at,
      CASE WHEN state = ANY (${ENTITLED_STATES}) AND expires_at <= ${clock.now()} THEN 'expired' ELSE state END AS state
    FROM entitlements
    WHERE user_id = ${userId}
    ORDER BY entitlements.state = ANY (${ENTITLED_STATES}) DESC, expires_at DESC
    LIMIT 1`);
  return {
    stores: STORES.filter(store => gateways.receiptCheckers[store]),
    entitlement: row
      ? { ...row, expiresAt: row.expiresAt.toISOString() }
      : null,
  };
}

/** A deleted account owns nothing, so someone who signs up again can restore what they still pay for. */
async function findOwnerId(
  { db }: Context,
  { store, id, purchaserId }: Subscription,
): Promise<string | undefined> {
  const owner = await db.queryOptional<{ id: string }>(sql`
    SELECT id
    FROM unnest(ARRAY[
      (SELECT user_id FROM entitlements WHERE store = ${store} AND subscription_id = ${id}),
      ${idSchema.safeParse(purchaserId).data}::uuid
    ]) WITH ORDINALITY AS candidate (id, priority)
    JOIN users USING (id)
    WHERE users.status <> 'deleted'
    ORDER BY priority
    LIMIT 1`);
  return owner?.id;
}

/** The result does not depend on the order of reports: the newest state and the latest expiry win. */
async function upsertEntitlement(
  { db }: Context,
  userId: string,
  subscription: Subscription,
): Promise<void> {
  const { store, id, productId, state, expiresAt, observedAt } = subscription;
  const isNewer = sql`(excluded.observed_at, excluded.state) > (stored.observed_at, stored.state)`;
  await db.execute(sql`
    INSERT INTO entitlements AS stored (store, subscription_id, user_id, product_id, state, expires_at, observed_at)
    VALUES (${store}, ${id}, ${userId}, ${productId}, ${state}, ${expiresAt}, ${observedAt})
    ON CONFLICT (store, subscription_id) DO UPDATE SET
      user_id = excluded.user_id,
      product_id = CASE WHEN ${isNewer} THEN excluded.product_id ELSE stored.product_id END,
      state = CASE WHEN ${isNewer} THEN excluded.state ELSE stored.state END,
      expires_at = greatest(excluded.expires_at, stored.expires_at),
      observed_at = greatest(excluded.observed_at, stored.observed_at)
    WHERE NOT stored.is_retired`);
}

/** Returns the ids of the members who held the subscription that `subscription` replaced. */
async function retireReplacedEntitlement(
  { db }: Context,
  { store, replacedId }: Subscription,
): Promise<string[]> {
  const rows = await db.query<{ userId: string }>(sql`
    UPDATE entitlements SET state = 'expired', is_retired = true
    WHERE store = ${store} AND subscription_id = ${replacedId}
    RETURNING user_id`);
  return rows.map(row => row.userId);
}

async function recomputePremiumUntil(
  context: Context,
  userIds: string[],
): Promise<void> {
  // Locking first lets the update see a concurrent change to another of a member's entitlements.
  await lockMembers(context, userIds);
  await context.db.execute(sql`
    UPDATE users SET (premium_until, boost_until) = (
      SELECT max(expires_at),
        CASE WHEN max(expires_at) IS NULL AND boost_until > ${context.clock.now()}
          THEN ${context.clock.now()} ELSE boost_until END
      FROM entitlements
      WHERE user_id = users.id AND state = ANY (${ENTITLED_STATES})
    )
    WHERE id = ANY (${userIds})`);
  await pauseLapsedPrivateProfiles(context, userIds);
  context.realtime.notifyDataChanged(userIds, ['me', 'discover', 'requests']);
}

/**
 * Records a store's report for the subscription's owner, or for `claimantId` if it has no owner
 * yet. Returns the id of the member who holds it, if any.
 */
export function recordSubscription(
  context: Context,
  subscription: Subscription,
  claimantId?: string,
): Promise<string | undefined> {
  return runInTransaction(context, async transaction => {
    await lockKey(transaction, subscription.id);
    const ownerId =
      (await findOwnerId(transaction, subscription)) ?? claimantId;
    if (ownerId) {
      await upsertEntitlement(transaction, ownerId, subscription);
      const formerHolderIds = await retireReplacedEntitlement(
        transaction,
        subscription,
      );
      await recomputePremiumUntil(transaction, [ownerId, ...formerHolderIds]);
    }
    return ownerId;
  });
}
