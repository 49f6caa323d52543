import type {
  BlockedGroupMember,
  Page,
  RouteResponse,
} from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { writeSystemLines } from '../chat/systemLines';
import { requireConnections } from '../connections/connections';
import { isUnavailableTo } from '../members/exclusions';
import { admitMembers } from './admission';
import { getGroup } from './getGroup';
import { lockGroupAsAdmin, requireAdmin } from './groupLock';
import { inviteDepartedMembers } from './invitations';

/** Adds an admin's connections. Those who left are invited instead, and current members are skipped. */
export function addGroupMembers(
  context: Context,
  adminId: string,
  groupId: string,
  userIds: string[],
): Promise<RouteResponse<'POST /groups/:id/members'>> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    await requireConnections(transaction, adminId, userIds);
    const outsiderIds = userIds.filter(id => !group.memberIds.includes(id));
    const invitedIds = await inviteDepartedMembers(
      transaction,
      adminId,
      groupId,
      outsiderIds,
    );
    const addedIds = outsiderIds.filter(id => !invitedIds.includes(id));
    if (addedIds.length > 0) {
      await admitMembers(transaction, group, addedIds);
      await writeSystemLines(transaction, {
        channelId: groupId,
        event: 'member_added',
        actorId: adminId,
        subjectIds: addedIds,
      });
    }
    return { addedIds, invitedIds };
  });
}

/** These members are absent from the admin's member list, yet the admin can remove them. */
export async function listBlockedGroupMembers(
  context: Context,
  adminId: string,
  groupId: string,
): Promise<Page<BlockedGroupMember>> {
  requireAdmin(await getGroup(context, adminId, groupId), adminId);
  const items = await context.db.query<BlockedGroupMember>(sql`
    SELECT users.id, users.first_name
    FROM channel_members
    JOIN groups ON groups.id = channel_id
    JOIN users ON users.id = user_id
    WHERE channel_id = ${groupId} AND user_id IS DISTINCT FROM owner_id AND NOT ${isUnavailableTo(adminId)} AND (
      EXISTS (SELECT FROM blocks WHERE blocker_id = ${adminId} AND blocked_id = users.id)
      OR EXISTS (SELECT FROM hidden_members WHERE viewer_id = ${adminId} AND member_id = users.id)
    )
    ORDER BY joined_seq, user_id`);
  return { items, nextCursor: null };
}
