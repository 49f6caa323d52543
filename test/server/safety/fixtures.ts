import type { QueueFilter, QueueItem } from '@homefolk/contract';
import type { MemberFields } from '../../../dev/seed/insertMember';
import { sql } from '../../../server/src/db/sql';
import { connectMembers } from '../../support/connections';
import { listAllNotifications } from '../../support/notifications';
import { createModerator } from '../../support/safety';
import type { TestMember, TestServer } from '../../support/testServer';

export const WARNING = { action: 'warn', reason: 'Please be kind' } as const;
export const REMOVAL = {
  action: 'remove_content',
  reason: 'No advertising',
} as const;
export const DISMISSAL = { action: 'dismiss', reason: '' } as const;

export async function createParties(
  server: TestServer,
  subjectFields: Partial<MemberFields> = {},
) {
  return {
    reporter: await server.createMember({ firstName: 'Amara' }),
    subject: await server.createMember({
      firstName: 'Tunde',
      ...subjectFields,
    }),
    moderator: await createModerator(server),
  };
}

/** Connects two members, and returns their channel with a socket of `sender`. */
export async function openDirectChat(
  sender: TestMember,
  recipient: TestMember,
) {
  const { chatChannelId: channelId } = await connectMembers(sender, recipient);
  return { channelId, socket: await sender.connectSocket() };
}

/** Pages through the queue to its end. */
export async function listQueue(
  moderator: TestMember,
  query: QueueFilter & { cursor?: string } = {},
): Promise<QueueItem[]> {
  const { items, nextCursor } = await moderator.api.request(
    'GET /moderation/reports',
    { query },
  );
  return nextCursor
    ? [
        ...items,
        ...(await listQueue(moderator, { ...query, cursor: nextCursor })),
      ]
    : items;
}

/** Reads the table, because the list route would also hide rows that a block failed to delete. */
export function listStoredNotifications(
  { context }: TestServer,
  member: TestMember,
) {
  return context.db.query<{ event: string; targetId: string }>(
    sql`SELECT event, target_id FROM notifications WHERE user_id = ${member.id} ORDER BY created_at`,
  );
}

/** Opens the target of each of the member's moderation notifications. */
export async function listNotices(member: TestMember) {
  const notifications = await listAllNotifications(member);
  return Promise.all(
    notifications
      .filter(({ event }) => event === 'moderation_notice')
      .map(({ targetId }) =>
        member.api.request('GET /notices/:id', { params: { id: targetId } }),
      ),
  );
}

export async function purgeMember(
  { context }: TestServer,
  member: TestMember,
): Promise<void> {
  await context.db.execute(sql`DELETE FROM users WHERE id = ${member.id}`);
}
