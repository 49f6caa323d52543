import type { Report, ReportInput } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';

/** Resolves a direct channel to its other member's latest message, or to that member if they sent none. */
export async function resolveReportTarget(
  { db }: Context,
  reporterId: string,
  { targetType, targetId }: ReportInput,
): Promise<Pick<Report, 'targetType' | 'targetId'>> {
  if (targetType !== 'channel') {
    return { targetType, targetId };
  }
  const peer = await db.queryOptional<{
    userId: string;
    messageId: string | null;
  }>(sql`
    SELECT peer.user_id, (
      SELECT id FROM messages
      WHERE channel_id = channel.id AND sender_id = peer.user_id
      ORDER BY seq DESC LIMIT 1
    ) AS message_id
    FROM channels AS channel
    JOIN channel_members AS own ON own.channel_id = channel.id AND own.user_id = ${reporterId}
    JOIN channel_members AS peer ON peer.channel_id = channel.id AND peer.user_id <> own.user_id
    WHERE channel.id = ${targetId} AND channel.kind = 'direct'`);
  const { userId, messageId } = requireFound(peer, 'Target');
  return messageId
    ? { targetType: 'message', targetId: messageId }
    : { targetType: 'user', targetId: userId };
}
