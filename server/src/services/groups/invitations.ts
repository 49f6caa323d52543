import type { Group, GroupInvitation, Page } from '@homefolk/contract';
import { REQUEST_LIFETIME_MS } from '@homefolk/contract/rules/requests';
import { addMilliseconds } from '@homefolk/contract/rules/time';
import { requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import type { Job } from '../../db/jobQueue';
import { inlineLimit, sql, type Sql } from '../../db/sql';
import { writeSystemLines } from '../chat/systemLines';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import {
  createNotificationBatch,
  removeNotifications,
} from '../notifications/createNotification';
import { admitMembers } from './admission';
import { getGroup } from './getGroup';
import { lockGroup } from './groupLock';
import {
  selectGroupSummary,
  toGroupSummary,
  type GroupSummaryRow,
} from './groupSummary';

const MAX_LISTED_INVITATIONS = 50;

interface InvitationRow {
  id: string;
  createdAt: Date;
  group: GroupSummaryRow;
  inviter: MemberSummaryRow;
}

/** The FROM and WHERE clauses for a member's unanswered invitations whose inviter is still an admin. */
function fromOpenInvitations(userId: string): Sql {
  return sql`
    FROM group_invitations AS invitation
    JOIN channel_members AS admin
      ON admin.channel_id = invitation.group_id AND admin.user_id = invitation.inviter_id AND admin.is_admin
    WHERE invitation.user_id = ${userId} AND NOT invitation.is_declined
      AND (SELECT shows_content FROM member_visibility(${userId}, invitation.inviter_id))`;
}

/** Invites those of `userIds` who left the group, and returns their ids. A declined invitation is not renewed. */
export async function inviteDepartedMembers(
  transaction: Context,
  inviterId: string,
  groupId: string,
  userIds: string[],
): Promise<string[]> {
  const departures = await transaction.db.query<{ userId: string }>(
    sql`SELECT user_id FROM group_departures WHERE group_id = ${groupId} AND user_id = ANY (${userIds})`,
  );
  const departedIds = departures.map(departure => departure.userId);
  const invitations = await transaction.db.query<{
    targetId: string;
    userId: string;
  }>(sql`
    INSERT INTO group_invitations AS invitation (group_id, user_id, inviter_id, connection_id, created_at)
    SELECT ${groupId}, member_id, user_id, id, ${transaction.clock.now()}
    FROM member_connections
    WHERE user_id = ${inviterId} AND member_id = ANY (${departedIds})
    ON CONFLICT (user_id, group_id) DO UPDATE
    SET inviter_id = excluded.inviter_id, connection_id = excluded.connection_id, created_at = excluded.created_at
    WHERE NOT invitation.is_declined AND invitation.inviter_id <> excluded.inviter_id
    RETURNING id AS target_id, user_id`);
  await createNotificationBatch(transaction, {
    event: 'group_invited',
    actorId: inviterId,
    recipients: invitations,
  });
  transaction.realtime.notifyDataChanged(departedIds, ['requests']);
  return departedIds;
}

export async function listInvitations(
  context: Context,
  userId: string,
): Promise<Page<GroupInvitation>> {
  const rows = await context.db.query<InvitationRow>(sql`
    SELECT invitation.id, invitation.created_at,
      ${selectGroupSummary(sql`invitation.group_id`)} AS "group",
      ${selectMemberSummary(userId, sql`invitation.inviter_id`)} AS inviter
    ${fromOpenInvitations(userId)}
    ORDER BY invitation.created_at DESC
    ${inlineLimit(MAX_LISTED_INVITATIONS)}`);
  const items = rows.map(row => ({
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    group: toGroupSummary(context, row.group),
    inviter: toMemberSummary(context, row.inviter, userId),
  }));
  return { items, nextCursor: null };
}

async function getInvitedGroupId(
  { db }: Context,
  userId: string,
  invitationId: string,
): Promise<string> {
  const invitation = await db.queryOptional<{ groupId: string }>(
    sql`SELECT invitation.group_id ${fromOpenInvitations(userId)} AND invitation.id = ${invitationId}`,
  );
  return requireFound(invitation, 'Invitation').groupId;
}

async function notifyInvitationsClosed(
  context: Context,
  invitations: { id: string; userId: string }[],
): Promise<void> {
  await removeNotifications(
    context,
    invitations.map(({ id }) => ({ event: 'group_invited', targetId: id })),
  );
  context.realtime.notifyDataChanged(
    invitations.map(({ userId }) => userId),
    ['requests'],
  );
}

export function acceptInvitation(
  context: Context,
  userId: string,
  invitationId: string,
): Promise<Group> {
  return runInTransaction(context, async transaction => {
    const groupId = await getInvitedGroupId(transaction, userId, invitationId);
    const group = await lockGroup(transaction, groupId);
    // A concurrent call may have accepted the invitation while this one waited for the lock.
    if (!group.memberIds.includes(userId)) {
      await admitMembers(transaction, group, [userId]);
      await writeSystemLines(transaction, {
        channelId: groupId,
        event: 'member_joined',
        actorId: userId,
      });
      await notifyInvitationsClosed(transaction, [
        { id: invitationId, userId },
      ]);
    }
    return getGroup(transaction, userId, groupId);
  });
}

export async function declineInvitation(
  context: Context,
  userId: string,
  invitationId: string,
): Promise<void> {
  const invitation = await context.db.queryOptional(sql`
    UPDATE group_invitations SET is_declined = true
    WHERE id = ${invitationId} AND user_id = ${userId}
    RETURNING id`);
  requireFound(invitation, 'Invitation');
  await notifyInvitationsClosed(context, [{ id: invitationId, userId }]);
}

export const expireInvitationsJob: Job = {
  name: 'expire_group_invitations',
  schedule: '23 * * * *',
  async run(context) {
    const invitations = await context.db.query<{
      id: string;
      userId: string;
    }>(sql`
      DELETE FROM group_invitations
      WHERE created_at <= ${addMilliseconds(context.clock.now(), -REQUEST_LIFETIME_MS)}
      RETURNING id, user_id`);
    await notifyInvitationsClosed(context, invitations);
  },
};
