import type { SignInResult } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { authenticateToken } from '../sessions/authenticate';
import { authorizeViewer } from '../sessions/authorize';
import { createSession } from '../sessions/sessions';
import type { IdentityKey } from './identifiers';
import {
  lockIdentityOwner,
  storeIdentity,
  type VerifiedIdentity,
} from './identities';
import { getMe } from './me';
import { findIdentifierSanction } from './releasedIdentifiers';

/** Returns every key that `identity` proves, in the order in which they select an account. */
function listProvenKeys({
  method,
  identifier,
  authoritativeEmail,
}: VerifiedIdentity): IdentityKey[] {
  const ownKey = { method, identifier };
  return authoritativeEmail
    ? [ownKey, { method: 'email', identifier: authoritativeEmail }]
    : [ownKey];
}

async function createAccount(
  transaction: Context,
  keys: readonly IdentityKey[],
): Promise<string> {
  const sanctionError = await findIdentifierSanction(transaction, keys);
  if (sanctionError) {
    throw sanctionError;
  }
  const now = transaction.clock.now();
  const user = await transaction.db.queryOne<{ id: string }>(
    sql`INSERT INTO users (created_at, last_active_at) VALUES (${now}, ${now}) RETURNING id`,
  );
  for (const key of keys) {
    await storeIdentity(transaction, user.id, key);
  }
  return user.id;
}

async function findOrCreateAccount(
  transaction: Context,
  keys: readonly IdentityKey[],
): Promise<string> {
  for (const key of keys) {
    const ownerId = await lockIdentityOwner(transaction, key);
    if (ownerId) {
      return ownerId;
    }
  }
  return createAccount(transaction, keys);
}

/** Starts a session for the account of `identity`, which is created if it does not exist. */
export async function signInWithIdentity(
  context: Context,
  identity: VerifiedIdentity,
  deviceName?: string,
): Promise<SignInResult> {
  const token = await runInTransaction(context, async transaction => {
    const userId = await findOrCreateAccount(
      transaction,
      listProvenKeys(identity),
    );
    await storeIdentity(transaction, userId, identity);
    return createSession(transaction, userId, deviceName);
  });
  // The session is committed first, because the refusal of a sanctioned member carries its token.
  const viewer = await authenticateToken(context, token);
  authorizeViewer(context, viewer, 'account');
  return { token, me: await getMe(context, viewer.id) };
}
