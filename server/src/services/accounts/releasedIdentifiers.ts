import type { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { lockKey } from '../../db/advisoryLock';
import { enqueueJob } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { createSanctionError } from '../sessions/authorize';
import { revokeAppleGrantsJob } from './appleGrants';
import { hashIdentityKey, type IdentityKey } from './identifiers';

/** Waits for sign-ins in progress, which would otherwise store an identity again after its release. */
async function lockIdentityKeys(
  transaction: Context,
  userId: string,
): Promise<void> {
  const keys = await transaction.db.query<IdentityKey>(
    sql`SELECT method, identifier FROM identities WHERE user_id = ${userId}`,
  );
  for (const key of keys) {
    await lockKey(transaction, hashIdentityKey(transaction, key));
  }
}

/**
 * Erases the identities of an account that is being deleted, and revokes its Apple tokens after the
 * commit. The identifiers can then start a new account. Their keyed hashes stay until the purge.
 */
export async function releaseIdentities(
  transaction: Context,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  await lockIdentityKeys(transaction, userId);
  const keys = await db.query<IdentityKey>(
    sql`DELETE FROM identities WHERE user_id = ${userId} RETURNING method, identifier`,
  );
  const hashes = keys.map(key => hashIdentityKey(transaction, key));
  const identifiers = keys.map(key => key.identifier);
  await db.execute(sql`
    INSERT INTO released_identifiers (identifier_hash, user_id)
    SELECT unnest(${hashes}::text[]), ${userId}
    ON CONFLICT DO NOTHING`);
  await db.execute(
    sql`DELETE FROM code_challenges WHERE identifier = ANY (${identifiers})`,
  );
  if (keys.some(key => key.method === 'apple')) {
    await enqueueJob(transaction, revokeAppleGrantsJob, undefined);
  }
}

/** Permanently refuses the identifiers that `releaseIdentities` released from `userId`. */
export async function banReleasedIdentifiers(
  { db }: Context,
  userId: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO banned_identifiers (identifier_hash)
    SELECT identifier_hash FROM released_identifiers WHERE user_id = ${userId}
    ON CONFLICT DO NOTHING`);
}

/** Returns the refusal for `keys` if one belonged to a deleted account that is banned or still suspended. */
export async function findIdentifierSanction(
  context: Context,
  keys: readonly IdentityKey[],
): Promise<ApiError | undefined> {
  const hashes = keys.map(key => hashIdentityKey(context, key));
  const sanction = await context.db.queryOptional<{
    status: 'banned' | 'suspended';
    suspendedUntil: Date | null;
  }>(sql`
    SELECT 'banned' AS status, NULL AS suspended_until
    FROM banned_identifiers
    WHERE identifier_hash = ANY (${hashes})
    UNION ALL
    SELECT 'suspended', suspended_until
    FROM released_identifiers
    JOIN users ON users.id = user_id
    WHERE identifier_hash = ANY (${hashes}) AND suspended_until > ${context.clock.now()}
    ORDER BY suspended_until DESC NULLS FIRST
    LIMIT 1`);
  return sanction && createSanctionError({ ...sanction, statusReason: null });
}
