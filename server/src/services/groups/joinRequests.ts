import type { ConnectionRequest } from '@homefolk/contract';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { writeSystemLines } from '../chat/systemLines';
import { getConnection } from '../connections/connections';
import { connectPair } from '../connections/connectPair';
import { createRequest } from '../connections/createRequest';
import { isOutgoing, selectIsInCooldown } from '../connections/requestQueries';
import { markRequestsAccepted } from '../connections/requestStatus';
import { lockMembers } from '../members/memberLock';
import { createNotification } from '../notifications/createNotification';
import { admitMembers, requireCapacity } from './admission';
import { lockGroup, lockGroupAsAdmin } from './groupLock';
import { isListedFor } from './listings';

/** A condition: `senderId` has blocked or reported an active admin of the group. */
function hasExcludedAdmin(senderId: string, groupId: string): Sql {
  return sql`EXISTS (
    SELECT FROM channel_members AS admin
    JOIN users ON users.id = admin.user_id AND users.status = 'active'
    WHERE admin.channel_id = ${groupId} AND admin.is_admin
      AND NOT (SELECT shows_content FROM member_visibility(${senderId}, admin.user_id))
  )`;
}

export function sendJoinRequest(
  context: Context,
  fromId: string,
  groupId: string,
  note: string,
): Promise<ConnectionRequest> {
  return runInTransaction(context, async transaction => {
    await lockMembers(transaction, [fromId]);
    const group = await lockGroup(transaction, groupId);
    const now = transaction.clock.now();
    const isSameGroup = sql`request.group_id = ${groupId}`;
    const history = await transaction.db.queryOptional<{
      isPending: boolean;
      isInCooldown: boolean;
      isWithheld: boolean;
    }>(sql`
      SELECT
        EXISTS (
          SELECT FROM connection_requests AS request WHERE ${isSameGroup} AND ${isOutgoing(fromId, now)}
        ) AS is_pending,
        ${selectIsInCooldown(fromId, isSameGroup, now)} AS is_in_cooldown,
        ${hasExcludedAdmin(fromId, groupId)} AS is_withheld
      WHERE ${isListedFor(fromId, groupId)}`);
    const { isPending, isInCooldown, isWithheld } = requireFound(
      history,
      'Group',
    );

    if (group.memberIds.includes(fromId)) {
      throw new ApiError(
        'conflict',
        'The caller is already a member of the group',
      );
    }
    if (isPending) {
      throw new ApiError(
        'request_pending',
        'A request to join the group is already pending',
      );
    }
    if (isInCooldown) {
      throw new ApiError(
        'request_too_soon',
        'The cooldown for requests to the group has not ended',
      );
    }
    requireCapacity(group.memberIds.length + 1);
    return createRequest(transaction, { fromId, groupId, note, isWithheld });
  });
}

/** Connects the admin with the sender, whose locks the caller holds, and adds the sender to the group. */
export async function acceptJoinRequest(
  transaction: Context,
  adminId: string,
  { requestId, groupId }: { requestId: string; groupId: string },
): Promise<void> {
  const group = await lockGroupAsAdmin(transaction, groupId, adminId);
  const [request] = await markRequestsAccepted(
    transaction,
    sql`request.id = ${requestId}`,
  );
  const { fromId, note } = requireFound(request, 'Request');

  if (!(await getConnection(transaction, adminId, fromId))) {
    await connectPair(transaction, [adminId, fromId], { fromId, note });
  }
  await admitMembers(transaction, group, [fromId]);
  await writeSystemLines(transaction, {
    channelId: groupId,
    event: 'member_joined',
    actorId: fromId,
  });
  await createNotification(transaction, {
    event: 'group_join_accepted',
    recipientIds: [fromId],
    actorId: adminId,
    targetId: groupId,
  });
}
