import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { removeChannelMembers } from '../chat/channelMembership';
import { writeSystemLines } from '../chat/systemLines';
import { restrictMedia } from '../media/attachments';
import { isUnavailableTo } from '../members/exclusions';
import {
  lockGroup,
  lockGroupAsAdmin,
  lockGroupAsMember,
  notifyGroupChanged,
  type LockedGroup,
} from './groupLock';
import { removeListing } from './listings';
import { rejectOwner, transferOwnership } from './roles';

/** The database deletes a channel, and so its group, with the last member. */
async function removeLastMember(
  transaction: Context,
  group: LockedGroup,
  userId: string,
): Promise<void> {
  await removeListing(transaction, group.id);
  if (group.photoKey) {
    await restrictMedia(transaction, [group.photoKey]);
  }
  await removeChannelMembers(transaction, group.id, [userId]);
}

async function leaveLockedGroup(
  transaction: Context,
  group: LockedGroup,
  userId: string,
): Promise<void> {
  notifyGroupChanged(transaction, group.memberIds);
  if (group.memberIds.length === 1) {
    await removeLastMember(transaction, group, userId);
    return;
  }
  await removeChannelMembers(transaction, group.id, [userId]);
  await transaction.db.execute(
    sql`INSERT INTO group_departures (group_id, user_id) VALUES (${group.id}, ${userId})`,
  );
  await writeSystemLines(transaction, {
    channelId: group.id,
    event: 'member_left',
    actorId: userId,
  });
  if (userId === group.ownerId) {
    await transferOwnership(transaction, group);
  }
}

export function leaveGroup(
  context: Context,
  userId: string,
  groupId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsMember(transaction, groupId, userId);
    await leaveLockedGroup(transaction, group, userId);
  });
}

/** For account deletion. Groups are locked in id order, as message batches lock them. */
export async function leaveAllGroups(
  transaction: Context,
  userId: string,
): Promise<void> {
  const groups = await transaction.db.query<{ id: string }>(sql`
    SELECT groups.id FROM groups
    JOIN channel_members ON channel_id = groups.id
    WHERE user_id = ${userId}
    ORDER BY groups.id`);
  for (const { id } of groups) {
    const group = await lockGroup(transaction, id);
    // An admin may have removed the member while this transaction waited for the lock.
    if (group.memberIds.includes(userId)) {
      await leaveLockedGroup(transaction, group, userId);
    }
  }
}

async function removeMembers(
  transaction: Context,
  group: LockedGroup,
  adminId: string,
  userIds: string[],
): Promise<void> {
  await removeChannelMembers(transaction, group.id, userIds);
  await writeSystemLines(transaction, {
    channelId: group.id,
    event: 'member_removed',
    actorId: adminId,
    subjectIds: userIds,
  });
  notifyGroupChanged(transaction, group.memberIds);
}

/** Ignores blocks, and succeeds for a non-member, so that a blocker looks the same as a deleted member. */
export function removeGroupMember(
  context: Context,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    rejectOwner(group, userId);
    await removeMembers(
      transaction,
      group,
      adminId,
      group.memberIds.filter(id => id === userId),
    );
  });
}

/** Lets an admin remove a member who blocked them. The response is the same if nobody is removed. */
export function removeUnavailableMembers(
  context: Context,
  adminId: string,
  groupId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    const members = await transaction.db.query<{ id: string }>(sql`
      SELECT id FROM users
      WHERE id = ANY (${group.memberIds}) AND id IS DISTINCT FROM ${group.ownerId} AND ${isUnavailableTo(adminId)}`);
    await removeMembers(
      transaction,
      group,
      adminId,
      members.map(member => member.id),
    );
  });
}
