import type { Message } from '@homefolk/contract';
import type { MessageType } from '@homefolk/contract/rules/chat';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { notifyChannelChanged } from './channelMembership';
import { loadDeliveries, type Delivery } from './deliveries';
import type { StoredPoll } from './messageRows';
import { isMessageVisible } from './messageSql';
import { createCannotSendError } from './storeMessages';

/** A member's message, with the viewer's rights in its channel. */
export interface TargetMessage {
  id: string;
  senderId: string;
  type: Exclude<MessageType, 'system'>;
  body: string;
  mediaKey: string | null;
  poll: StoredPoll | null;
  deleted: boolean;
  isAdmin: boolean;
  canSend: boolean;
}

/** Throws `not_found` for a system line and for a message that the viewer may not see. */
export async function getTargetMessage(
  { db }: Context,
  viewerId: string,
  messageId: string,
): Promise<TargetMessage> {
  const message = await db.queryOptional<TargetMessage>(sql`
    SELECT message.id, sender_id, type, body, media_key, poll, deleted, membership.is_admin,
      EXISTS (SELECT FROM send_permission(membership.user_id, membership.channel_id)) AS can_send
    FROM messages AS message
    JOIN channel_members AS membership ON membership.user_id = ${viewerId} AND ${isMessageVisible}
    WHERE message.id = ${messageId} AND message.type <> 'system'`);
  return requireFound(message, 'Message');
}

export function rejectDeleted(message: TargetMessage): void {
  if (message.deleted) {
    throw new ApiError('not_found', 'Message not found');
  }
}

/** Every writer locks the channel before its messages, which orders changes and prevents deadlocks. */
export async function lockChannelOfMessage(
  { db }: Context,
  messageId: string,
): Promise<void> {
  await db.execute(sql`
    SELECT FROM channels WHERE id = (SELECT channel_id FROM messages WHERE id = ${messageId}) FOR NO KEY UPDATE`);
}

/** Moves the counter and delivers the new version. `includesQuotes` also refreshes replies and the pinned bar. */
export async function publishChange(
  context: Context,
  messageId: string,
  { includesQuotes }: { includesQuotes: boolean },
): Promise<Delivery[]> {
  const rows = await context.db.query<{
    id: string;
    channelId: string;
    isPinned: boolean | null;
  }>(sql`
    WITH channel AS (
      UPDATE channels SET counter = counter + 1
      WHERE id = (SELECT channel_id FROM messages WHERE id = ${messageId})
      RETURNING counter, pinned_message_id
    )
    UPDATE messages SET changed_seq = channel.counter
    FROM channel
    WHERE id = ANY (${messageId}::uuid || ARRAY(SELECT id FROM messages WHERE ${includesQuotes} AND reply_to_id = ${messageId}))
    RETURNING id, channel_id, id = channel.pinned_message_id AS is_pinned`);
  const deliveries = await loadDeliveries(
    context,
    rows.map(row => row.id),
  );
  for (const { userIds, message } of deliveries) {
    context.realtime.emitToUsers(
      userIds,
      message.deleted ? 'message:deleted' : 'message:updated',
      message,
    );
  }
  const pinnedRow = includesQuotes && rows.find(row => row.isPinned);
  if (pinnedRow) {
    await notifyChannelChanged(context, pinnedRow.channelId);
  }
  return deliveries.filter(({ message }) => message.id === messageId);
}

export function findViewerCopy(
  deliveries: Delivery[],
  viewerId: string,
): Message {
  return requireFound(
    deliveries.find(({ userIds }) => userIds.includes(viewerId)),
    'Message',
  ).message;
}

interface MessageChange {
  viewerId: string;
  messageId: string;
  includesQuotes?: boolean;
  applyChange(transaction: Context, message: TargetMessage): Promise<unknown>;
}

/** Applies a change by a member who may write to the channel, and returns the message as they see it. */
export function changeMessage(
  context: Context,
  { viewerId, messageId, includesQuotes = false, applyChange }: MessageChange,
): Promise<Message> {
  return runInTransaction(context, async transaction => {
    await lockChannelOfMessage(transaction, messageId);
    const message = await getTargetMessage(transaction, viewerId, messageId);
    rejectDeleted(message);
    if (!message.canSend) {
      throw createCannotSendError();
    }
    await applyChange(transaction, message);
    return findViewerCopy(
      await publishChange(transaction, messageId, { includesQuotes }),
      viewerId,
    );
  });
}
