import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { removeChannelMember } from '../chat/channelMembership';
import { writeSystemLines } from '../chat/systemLines';
import { restrictMedia } from '../media/attachments';
import {
  lockGroup,
  lockGroupAsAdmin,
  lockGroupAsMember,
  notifyGroupChanged,
  type LockedGroup,
} from './groupLock';
import { removeListing } from './listings';
import { requireManageableMember, transferOwnership } from './roles';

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
  await removeChannelMember(transaction, group.id, userId);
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
  await removeChannelMember(transaction, group.id, userId);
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

/** Works whatever blocks exist between the admin and the member. */
export function removeGroupMember(
  context: Context,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    requireManageableMember(group, userId);
    await removeChannelMember(transaction, groupId, userId);
    await writeSystemLines(transaction, {
      channelId: groupId,
      event: 'member_removed',
      actorId: adminId,
      subjectIds: [userId],
    });
    notifyGroupChanged(transaction, group.memberIds);
  });
}
