import { ApiError, requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { canPinColumn, joinViewerChannels } from './channelAccess';
import { notifyChannelChanged } from './channelMembership';
import { isMessageVisible } from './messageSql';
import { createCannotSendError } from './storeMessages';

/** Replaces the channel's pinned message. Null unpins it. */
export async function setPinnedMessage(
  context: Context,
  viewerId: string,
  channelId: string,
  messageId: string | null,
): Promise<void> {
  const rights = await context.db.queryOptional<{
    canPin: boolean;
    canSend: boolean;
    isPinnable: boolean;
  }>(sql`
    SELECT ${canPinColumn} AS can_pin,
      EXISTS (SELECT FROM send_permission(membership.user_id, channel.id)) AS can_send,
      EXISTS (
        SELECT FROM messages AS message
        WHERE message.id = ${messageId} AND ${isMessageVisible} AND type <> 'system' AND NOT deleted
      ) AS is_pinnable
    FROM ${joinViewerChannels(viewerId)}
    WHERE channel.id = ${channelId}`);
  const { canPin, canSend, isPinnable } = requireFound(rights, 'Channel');
  if (!canPin) {
    throw new ApiError(
      'forbidden',
      "Only the group's admins may pin a message",
    );
  }
  if (!canSend) {
    throw createCannotSendError();
  }
  if (messageId !== null && !isPinnable) {
    throw new ApiError('not_found', 'Message not found');
  }
  await context.db.execute(
    sql`UPDATE channels SET pinned_message_id = ${messageId} WHERE id = ${channelId}`,
  );
  await notifyChannelChanged(context, channelId);
}
