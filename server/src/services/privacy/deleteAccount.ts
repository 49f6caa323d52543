import type { CodeProof } from '@homefolk/contract';
import type { AccountStatus } from '@homefolk/contract/rules/profile';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { findUserIdByIdentity } from '../accounts/identities';
import {
  banReleasedIdentifiers,
  releaseIdentities,
} from '../accounts/releasedIdentifiers';
import { verifyCode } from '../accounts/verifyCode';
import { notifyChannelPeers } from '../chat/channelMembership';
import { cancelMemberRequests } from '../connections/disconnectPair';
import { abandonMeetups } from '../feed/abandonMeetups';
import { leaveAllGroups } from '../groups/departures';
import { revokeSessions } from '../sessions/sessions';

/** A deleted member's media is no longer served, so these groups would show a broken image. */
async function removeGroupPhotos(
  { db }: Context,
  ownerId: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE channels SET photo_key = NULL
    FROM media
    WHERE media.key = channels.photo_key AND media.owner_id = ${ownerId}`);
}

/** The position is erased before the purge, because no open report needs it. */
async function markAccountDeleted(
  { db, clock }: Context,
  userId: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE users
    SET status = 'deleted', deleted_at = ${clock.now()}, city = NULL, city_id = NULL,
      last_lat = NULL, last_lng = NULL, geohash5 = NULL, cell_lat = NULL, cell_lng = NULL
    WHERE id = ${userId}`);
}

/** Hides the member at once and leaves their content for the purge. It is idempotent. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const account = await transaction.db.queryOptional<{
      status: AccountStatus;
    }>(
      sql`SELECT status FROM users WHERE id = ${userId} AND status <> 'deleted' FOR NO KEY UPDATE`,
    );
    if (!account) {
      return;
    }
    // This finds the member's groups, so it precedes leaveAllGroups. Its events follow the commit.
    await notifyChannelPeers(transaction, userId);
    await cancelMemberRequests(transaction, userId);
    await abandonMeetups(transaction, sql`author_id = ${userId}`);
    await releaseIdentities(transaction, userId);
    if (account.status === 'banned') {
      await banReleasedIdentifiers(transaction, userId);
    }
    await revokeSessions(transaction, userId);
    await markAccountDeleted(transaction, userId);
    // These come last, because their channel locks delay other members' messages until the commit.
    await leaveAllGroups(transaction, userId);
    await removeGroupPhotos(transaction, userId);
  });
}

/** Deletes the account whose address `proof` proves. Returns false if the address has none. */
export async function deleteAccountByCode(
  context: Context,
  proof: CodeProof,
): Promise<boolean> {
  const address = await verifyCode(context, proof, {
    purpose: 'delete_account',
  });
  const userId = await findUserIdByIdentity(context, address);
  if (!userId) {
    return false;
  }
  await deleteAccount(context, userId);
  return true;
}
