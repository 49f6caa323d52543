import type { Context } from '../../context';
import { sql } from '../../db/sql';

/** Does nothing if the member may not write to the channel. */
export async function announceTyping(
  { db, realtime }: Context,
  memberId: string,
  channelId: string,
): Promise<void> {
  const row = await db.queryOptional<{
    senderName: string;
    recipientIds: string[];
  }>(sql`
    SELECT sender_name, ARRAY(
      SELECT user_id FROM channel_members WHERE channel_id = ${channelId} AND user_id <> ${memberId}
      EXCEPT SELECT viewer_id FROM excluded_viewers(${memberId})
    ) AS recipient_ids
    FROM send_permission(${memberId}, ${channelId})`);
  if (row) {
    realtime.emitToOpenChannel(channelId, row.recipientIds, 'channel:typing', {
      channelId,
      memberId,
      firstName: row.senderName,
    });
  }
}
