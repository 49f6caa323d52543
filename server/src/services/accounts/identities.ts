import type { Identity } from '@homefolk/contract';
import {
  isCodeMethod,
  MAX_IDENTITY_COUNT,
} from '@homefolk/contract/rules/signIn';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { lockKey } from '../../db/advisoryLock';
import { enqueueJob } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import type { AppleGrant } from '../../gateways/signIn/apple';
import { revokeAppleGrantsJob, storeAppleGrant } from './appleGrants';
import { hashIdentityKey, type IdentityKey } from './identifiers';
import { findIdentifierSanction } from './releasedIdentifiers';

/** An identity whose ownership the caller has just proved. */
export interface VerifiedIdentity extends IdentityKey {
  /** An e-mail address that the provider hosts, and so also proves. */
  authoritativeEmail?: string;
  appleGrant?: AppleGrant;
}

export async function findUserIdByIdentity(
  { db }: Context,
  { method, identifier }: IdentityKey,
): Promise<string | undefined> {
  const identity = await db.queryOptional<{ userId: string }>(
    sql`SELECT user_id FROM identities WHERE method = ${method} AND identifier = ${identifier}`,
  );
  return identity?.userId;
}

/** Returns the owner of `key`. No other transaction can claim `key` until this one ends. */
export async function lockIdentityOwner(
  transaction: Context,
  key: IdentityKey,
): Promise<string | undefined> {
  await lockKey(transaction, hashIdentityKey(transaction, key));
  return findUserIdByIdentity(transaction, key);
}

/** Gives `identity` to `userId` unless it already has an owner, and stores its Apple grant. */
export async function storeIdentity(
  context: Context,
  userId: string,
  { method, identifier, appleGrant }: VerifiedIdentity,
): Promise<void> {
  await context.db.execute(sql`
    INSERT INTO identities (user_id, method, identifier, created_at)
    VALUES (${userId}, ${method}, ${identifier}, ${context.clock.now()})
    ON CONFLICT DO NOTHING`);
  if (appleGrant) {
    await storeAppleGrant(context, identifier, appleGrant);
  }
}

export async function listIdentities(
  { db }: Context,
  userId: string,
): Promise<Identity[]> {
  const rows = await db.query<IdentityKey & { id: string; createdAt: Date }>(
    sql`SELECT id, method, identifier, created_at FROM identities WHERE user_id = ${userId} ORDER BY created_at, id`,
  );
  return rows.map(({ id, method, identifier, createdAt }) => ({
    id,
    method,
    address: isCodeMethod(method) ? identifier : null,
    createdAt: createdAt.toISOString(),
  }));
}

/** Lists the member's identities, and makes concurrent additions and removals wait. */
async function lockIdentities(
  transaction: Context,
  userId: string,
): Promise<Identity[]> {
  await lockKey(transaction, `identities:${userId}`);
  return listIdentities(transaction, userId);
}

export function addIdentity(
  context: Context,
  userId: string,
  identity: VerifiedIdentity,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const identities = await lockIdentities(transaction, userId);
    const ownerId = await lockIdentityOwner(transaction, identity);
    const sanction = await findIdentifierSanction(transaction, [identity]);
    if (sanction || (ownerId && ownerId !== userId)) {
      throw new ApiError(
        'identity_in_use',
        'The identity belongs to another account',
      );
    }
    if (!ownerId && identities.length >= MAX_IDENTITY_COUNT) {
      throw new ApiError(
        'conflict',
        `An account has at most ${MAX_IDENTITY_COUNT} identities`,
      );
    }
    await storeIdentity(transaction, userId, identity);
    transaction.realtime.notifyDataChanged([userId], ['me']);
  });
}

export function removeIdentity(
  context: Context,
  userId: string,
  identityId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const identities = await lockIdentities(transaction, userId);
    const { method } = requireFound(
      identities.find(({ id }) => id === identityId),
      'Identity',
    );
    if (identities.length === 1) {
      throw new ApiError(
        'last_identity',
        'The only identity of an account cannot be removed',
      );
    }
    await transaction.db.execute(
      sql`DELETE FROM identities WHERE id = ${identityId}`,
    );
    if (method === 'apple') {
      await enqueueJob(transaction, revokeAppleGrantsJob, undefined);
    }
    transaction.realtime.notifyDataChanged([userId], ['me']);
  });
}
