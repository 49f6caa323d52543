import { ApiError, requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';

/** A group as it was when its lock was taken, with no visibility rule applied. */
export interface LockedGroup {
  id: string;
  name: string;
  description: string;
  photoKey: string | null;
  ownerId: string | null;
  memberIds: string[];
  adminIds: string[];
}

/** Serializes changes to a group, and its messages, until the transaction ends. */
export async function lockGroup(
  { db }: Context,
  groupId: string,
): Promise<LockedGroup> {
  // The lock has its own statement, so that the next one sees what the previous holder committed.
  await db.execute(
    sql`SELECT FROM channels WHERE id = ${groupId} AND kind = 'group' FOR NO KEY UPDATE`,
  );
  const group = await db.queryOptional<LockedGroup>(sql`
    SELECT id, name, description, photo_key, owner_id,
      ARRAY(SELECT user_id FROM channel_members WHERE channel_id = groups.id) AS member_ids,
      ARRAY(SELECT user_id FROM channel_members WHERE channel_id = groups.id AND is_admin) AS admin_ids
    FROM groups
    JOIN channels USING (id)
    WHERE id = ${groupId}`);
  return requireFound(group, 'Group');
}

/** To an outsider, a group looks the same as one that does not exist. */
export async function lockGroupAsMember(
  transaction: Context,
  groupId: string,
  userId: string,
): Promise<LockedGroup> {
  const group = await lockGroup(transaction, groupId);
  return requireFound(group.memberIds.includes(userId) ? group : null, 'Group');
}

export function requireAdmin(
  { adminIds }: { adminIds: string[] },
  userId: string,
): void {
  if (!adminIds.includes(userId)) {
    throw new ApiError('forbidden', 'The caller is not an admin of the group');
  }
}

export async function lockGroupAsAdmin(
  transaction: Context,
  groupId: string,
  userId: string,
): Promise<LockedGroup> {
  const group = await lockGroupAsMember(transaction, groupId, userId);
  requireAdmin(group, userId);
  return group;
}

/** Includes `requests`, because a group's admins see its join requests. */
export function notifyGroupChanged(
  { realtime }: Context,
  userIds: readonly string[],
): void {
  realtime.notifyDataChanged(userIds, ['groups', 'channels', 'requests']);
}
