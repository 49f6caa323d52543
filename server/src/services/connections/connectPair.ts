import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { openDirectChannel } from '../chat/channelMembership';
import { createNotification } from '../notifications/createNotification';
import { notifyConnectionChanged } from './connections';
import { isBetween, isExpired } from './requestQueries';
import { markRequestsAccepted } from './requestStatus';

/**
 * Connects two members whose locks the caller holds, and returns the id of their direct channel.
 * An open request between them is accepted. Its note, and then `extraNote`, start the chat.
 */
export async function connectPair(
  transaction: Context,
  [userId, otherId]: [string, string],
  extraNote?: { fromId: string; note: string },
): Promise<string> {
  const now = transaction.clock.now();
  const acceptedRequests = await markRequestsAccepted(
    transaction,
    sql`${isBetween(userId, otherId)} AND NOT ${isExpired(now)}`,
  );
  const notes = extraNote ? [...acceptedRequests, extraNote] : acceptedRequests;
  const channelId = await openDirectChannel(
    transaction,
    [userId, otherId],
    notes.map(({ fromId, note }) => ({ senderId: fromId, body: note })),
  );
  await transaction.db.execute(sql`
    INSERT INTO connections (user_a, user_b, chat_channel_id, created_at)
    VALUES (least(${userId}::uuid, ${otherId}), greatest(${userId}::uuid, ${otherId}), ${channelId}, ${now})`);
  for (const { fromId, recipientIds } of acceptedRequests) {
    await createNotification(transaction, {
      event: 'request_accepted',
      recipientIds: [fromId],
      actorId: recipientIds[0],
      targetId: channelId,
    });
  }
  notifyConnectionChanged(transaction, [userId, otherId]);
  return channelId;
}
