import type { UnreadState } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { unreadCountColumn } from './messageSql';

function selectTotalUnreadCount(viewerId: string): Sql {
  return sql`(
    SELECT coalesce(sum(${unreadCountColumn}), 0)
    FROM channel_members AS membership
    WHERE membership.user_id = ${viewerId} AND NOT membership.is_muted
      AND membership.read_seq < (SELECT counter FROM channels WHERE id = membership.channel_id)
  )`;
}

export function getUnreadTotal(
  { db }: Context,
  viewerId: string,
): Promise<{ totalUnreadCount: number }> {
  return db.queryOne(
    sql`SELECT ${selectTotalUnreadCount(viewerId)} AS total_unread_count`,
  );
}

/** Only the senders of the newly read messages are told, since only their ticks change. */
async function advanceReadSeq(
  { db, realtime }: Context,
  viewerId: string,
  channelId: string,
  seq: number,
): Promise<void> {
  const row = await db.queryOptional<{
    readSeq: number;
    senderIds: string[];
  }>(sql`
    UPDATE channel_members AS membership SET read_seq = least(${seq}, channel.counter)
    FROM channel_members AS previous
    JOIN channels AS channel ON channel.id = previous.channel_id
    WHERE (previous.channel_id, previous.user_id) = (${channelId}, ${viewerId})
      AND (membership.channel_id, membership.user_id) = (previous.channel_id, previous.user_id)
      AND membership.read_seq < least(${seq}, channel.counter)
    RETURNING membership.read_seq, ARRAY(
      SELECT sender.user_id FROM channel_members AS sender
      WHERE sender.channel_id = channel.id AND sender.user_id <> membership.user_id
        AND sender.user_id = ANY (ARRAY(
          SELECT DISTINCT sender_id FROM messages
          WHERE channel_id = channel.id AND seq > previous.read_seq AND seq <= membership.read_seq
        ))
        AND (SELECT shows_content FROM member_visibility(sender.user_id, membership.user_id))
    ) AS sender_ids`);
  if (row) {
    realtime.emitToUsers(row.senderIds, 'channel:read', {
      channelId,
      peerReadSeq: row.readSeq,
    });
  }
}

/** Moves the read position forward, never back, and reports the counts to all of the viewer's devices. */
export async function markChannelRead(
  context: Context,
  viewerId: string,
  channelId: string,
  seq: number,
): Promise<UnreadState> {
  await advanceReadSeq(context, viewerId, channelId, seq);
  const row = await context.db.queryOptional<UnreadState>(sql`
    SELECT channel_id, read_seq, ${unreadCountColumn} AS unread_count,
      ${selectTotalUnreadCount(viewerId)} AS total_unread_count
    FROM channel_members AS membership
    WHERE channel_id = ${channelId} AND user_id = ${viewerId}`);
  const state = requireFound(row, 'Channel');
  context.realtime.emitToUsers([viewerId], 'channel:unread', state);
  return state;
}

export async function setChannelMuted(
  { db, realtime }: Context,
  viewerId: string,
  channelId: string,
  isMuted: boolean,
): Promise<void> {
  const membership = await db.queryOptional(sql`
    UPDATE channel_members SET is_muted = ${isMuted}
    WHERE channel_id = ${channelId} AND user_id = ${viewerId}
    RETURNING channel_id`);
  requireFound(membership, 'Channel');
  realtime.notifyDataChanged([viewerId], ['channels', 'notifications']);
}
