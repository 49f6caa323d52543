import type { Connection } from '@homefolk/contract';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { acceptJoinRequest } from '../groups/joinRequests';
import { lockMembers } from '../members/memberLock';
import { getConnection } from './connections';
import { connectPair } from './connectPair';
import { isAddressedTo, isIncoming, isOutgoing } from './requestQueries';
import { cancelRequests, withholdRequests } from './requestStatus';

/** Locks the viewer and the sender of a request that is addressed to the viewer. Returns the sender's id. */
async function lockRequestParties(
  transaction: Context,
  viewerId: string,
  requestId: string,
): Promise<string> {
  const request = await transaction.db.queryOptional<{ fromId: string }>(sql`
    SELECT from_id FROM connection_requests AS request
    WHERE id = ${requestId} AND ${isAddressedTo(viewerId)}`);
  const { fromId } = requireFound(request, 'Request');
  await lockMembers(transaction, [viewerId, fromId]);
  return fromId;
}

/** Idempotent: accepting again returns the same connection while it lasts. */
export function acceptRequest(
  context: Context,
  viewerId: string,
  requestId: string,
): Promise<Connection> {
  return runInTransaction(context, async transaction => {
    const fromId = await lockRequestParties(transaction, viewerId, requestId);
    const request = await transaction.db.queryOptional<{
      groupId: string | null;
      isOpen: boolean;
    }>(sql`
      SELECT group_id, is_open FROM connection_requests AS request
      WHERE id = ${requestId} AND (status = 'accepted' OR ${isIncoming(viewerId, transaction.clock.now())})`);
    const { groupId, isOpen } = requireFound(request, 'Request');
    if (isOpen && groupId) {
      await acceptJoinRequest(transaction, viewerId, { requestId, groupId });
    } else if (isOpen) {
      await connectPair(transaction, [viewerId, fromId]);
    }
    return requireFound(
      await getConnection(transaction, viewerId, fromId),
      'Request',
    );
  });
}

export function declineRequest(
  context: Context,
  viewerId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockRequestParties(transaction, viewerId, requestId);
    const now = transaction.clock.now();
    const declinedCount = await withholdRequests(
      transaction,
      sql`request.id = ${requestId} AND ${isIncoming(viewerId, now)}`,
      { declinedAt: now },
    );
    if (declinedCount === 0) {
      throw new ApiError('not_found', 'Request not found');
    }
  });
}

export function withdrawRequest(
  context: Context,
  senderId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockMembers(transaction, [senderId]);
    const withdrawnCount = await cancelRequests(
      transaction,
      'withdrawn',
      sql`request.id = ${requestId} AND ${isOutgoing(senderId, transaction.clock.now())}`,
    );
    if (withdrawnCount === 0) {
      throw new ApiError('not_found', 'Request not found');
    }
  });
}
