import { MAX_GROUP_MEMBER_COUNT } from '@homefolk/contract/rules/groups';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { addChannelMembers } from '../chat/channelMembership';
import { markRequestsAccepted } from '../connections/requestStatus';
import { notifyGroupChanged, type LockedGroup } from './groupLock';

export function requireCapacity(memberCount: number): void {
  if (memberCount > MAX_GROUP_MEMBER_COUNT) {
    throw new ApiError(
      'group_full',
      `A group has at most ${MAX_GROUP_MEMBER_COUNT} members`,
    );
  }
}

/** Makes outsiders members, and settles their join requests and invitations. The caller checks consent. */
export async function admitMembers(
  transaction: Context,
  group: LockedGroup,
  userIds: string[],
): Promise<void> {
  requireCapacity(group.memberIds.length + userIds.length);
  await addChannelMembers(transaction, group.id, userIds);
  await transaction.db.execute(
    sql`DELETE FROM group_departures WHERE group_id = ${group.id} AND user_id = ANY (${userIds})`,
  );
  await markRequestsAccepted(
    transaction,
    sql`request.group_id = ${group.id} AND request.from_id = ANY (${userIds})`,
  );
  notifyGroupChanged(transaction, [...group.memberIds, ...userIds]);
}
