import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { lockMembers } from '../members/memberLock';
import { deleteConnection } from './connections';
import { isAddressedTo, isBetween } from './requestQueries';
import {
  cancelRequests,
  setRequestStatus,
  withholdRequests,
} from './requestStatus';

/**
 * Removes the connection, the open requests and the group invitations between two members. Call it
 * in the transaction that stores a block: the lock orders it against a concurrent acceptance.
 */
export async function disconnectPair(
  transaction: Context,
  userId: string,
  otherId: string,
): Promise<void> {
  await lockMembers(transaction, [userId, otherId]);
  await deleteConnection(transaction, userId, otherId);
  await cancelRequests(transaction, 'withdrawn', isBetween(userId, otherId));
  // Requests to join a group remain. One that ended, or started a cooldown, would show who is an admin.
  await withholdRequests(
    transaction,
    sql`(request.from_id = ${userId} AND ${isAddressedTo(otherId)})
      OR (request.from_id = ${otherId} AND ${isAddressedTo(userId)})`,
    { declinedAt: null },
  );
}

/** Ends every open request from or to a member who deletes their account. */
export async function cancelMemberRequests(
  transaction: Context,
  userId: string,
): Promise<void> {
  await setRequestStatus(
    transaction,
    'withdrawn',
    sql`request.from_id = ${userId} OR request.to_id = ${userId}`,
  );
}
