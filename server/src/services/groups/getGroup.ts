import type { Group } from '@homefolk/contract';
import type { GroupRole } from '@homefolk/contract/rules/groups';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import {
  selectGroupSummary,
  toGroupSummary,
  type GroupSummaryRow,
} from './groupSummary';

interface GroupRow extends Pick<Group, 'description' | 'listed'> {
  summary: GroupSummaryRow;
}

/** The owner comes first, then the admins, then the others by seniority. */
async function listVisibleMembers(
  context: Context,
  viewerId: string,
  groupId: string,
): Promise<Group['members']> {
  const rows = await context.db.query<{
    member: MemberSummaryRow | null;
    role: GroupRole;
  }>(sql`
    SELECT ${selectMemberSummary(viewerId, sql`membership.user_id`)} AS member,
      CASE WHEN user_id = owner_id THEN 'owner' WHEN is_admin THEN 'admin' ELSE 'member' END AS role
    FROM channel_members AS membership
    JOIN groups ON groups.id = channel_id
    WHERE channel_id = ${groupId}
    ORDER BY user_id = owner_id DESC, is_admin DESC, joined_seq, joined_at, user_id`);
  return rows.flatMap(({ member, role }) =>
    member ? [{ ...toMemberSummary(context, member, viewerId), role }] : [],
  );
}

export async function getGroup(
  context: Context,
  viewerId: string,
  groupId: string,
): Promise<Group> {
  const row = await context.db.queryOptional<GroupRow>(sql`
    SELECT ${selectGroupSummary(sql`groups.id`)} AS summary, description,
      EXISTS (SELECT FROM group_listings WHERE group_id = groups.id) AS listed
    FROM groups
    JOIN channel_members ON channel_id = groups.id AND user_id = ${viewerId}
    WHERE groups.id = ${groupId}`);
  const { summary, ...fields } = requireFound(row, 'Group');
  const members = await listVisibleMembers(context, viewerId, groupId);
  return {
    ...toGroupSummary(context, summary),
    ...fields,
    chatChannelId: groupId,
    ownerId: members.find(member => member.role === 'owner')?.id ?? null,
    adminIds: members
      .filter(member => member.role !== 'member')
      .map(member => member.id),
    memberIds: members.map(member => member.id),
    members,
  };
}
