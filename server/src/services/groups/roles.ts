import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { sql } from '../../db/sql';
import { writeSystemLines } from '../chat/systemLines';
import {
  lockGroup,
  lockGroupAsAdmin,
  notifyGroupChanged,
  type LockedGroup,
} from './groupLock';

export function rejectOwner(group: LockedGroup, userId: string): void {
  if (userId === group.ownerId) {
    throw new ApiError(
      'forbidden',
      "The group's owner cannot be removed or demoted",
    );
  }
}

async function saveAdminRole(
  transaction: Context,
  group: LockedGroup,
  userId: string,
  isAdmin: boolean,
): Promise<void> {
  await transaction.db.execute(
    sql`UPDATE channel_members SET is_admin = ${isAdmin} WHERE channel_id = ${group.id} AND user_id = ${userId}`,
  );
  if (isAdmin && !group.adminIds.includes(userId)) {
    await writeSystemLines(transaction, {
      channelId: group.id,
      event: 'member_became_admin',
      actorId: userId,
    });
  }
  notifyGroupChanged(transaction, group.memberIds);
}

export function setAdminRole(
  context: Context,
  adminId: string,
  {
    groupId,
    userId,
    isAdmin,
  }: { groupId: string; userId: string; isAdmin: boolean },
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    const membership = await transaction.db.queryOptional(sql`
      SELECT FROM channel_members
      WHERE channel_id = ${groupId} AND user_id = ${userId}
        AND (SELECT is_reachable FROM member_visibility(${adminId}, ${userId}))`);
    requireFound(membership, 'Group member');
    rejectOwner(group, userId);
    await saveAdminRole(transaction, group, userId, isAdmin);
  });
}

/**
 * Passes ownership to the longest-standing admin, or else to the longest-standing member. Active
 * accounts come first. The owner is always an admin, so a group never lacks one.
 */
export async function transferOwnership(
  transaction: Context,
  group: LockedGroup,
): Promise<void> {
  const successor = await transaction.db.queryOptional<{ userId: string }>(sql`
    SELECT user_id
    FROM channel_members
    JOIN users ON users.id = user_id
    WHERE channel_id = ${group.id}
    ORDER BY users.status = 'active' DESC, is_admin DESC, joined_seq, joined_at, user_id
    LIMIT 1`);
  if (successor && successor.userId !== group.ownerId) {
    await transaction.db.execute(
      sql`UPDATE groups SET owner_id = ${successor.userId} WHERE id = ${group.id}`,
    );
    await saveAdminRole(transaction, group, successor.userId, true);
  }
}

/** A banned owner cannot leave, and their group would stay without a working admin. */
export const replaceBannedOwnersJob: Job = {
  name: 'replace_banned_group_owners',
  schedule: '17 * * * *',
  async run(context) {
    const groups = await context.db.query<{ id: string }>(sql`
      SELECT groups.id
      FROM groups
      LEFT JOIN users AS owner ON owner.id = groups.owner_id
      WHERE owner.id IS NULL OR owner.status = 'banned'`);
    for (const { id } of groups) {
      await runInTransaction(context, async transaction =>
        transferOwnership(transaction, await lockGroup(transaction, id)),
      );
    }
  },
};
