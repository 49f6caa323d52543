import type { Checkpoint } from '@homefolk/contract';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { computeHmac } from '../../runtime/secretKeys';
import { joinViewerChannels } from './channelAccess';
import { isMemberVisible } from './messageSql';

/** The channel's members, and those who left or were removed after the viewer joined. */
const participants = sql`
  SELECT user_id FROM channel_members WHERE channel_id = channel.id
  UNION
  SELECT coalesce(subject_id, sender_id) FROM messages
  WHERE channel_id = channel.id AND seq > membership.joined_seq
    AND system_event IN ('member_left', 'member_removed')`;

/**
 * Read before the messages, so that they reflect at least every change up to the counter.
 * `viewKey` covers only the hidden participants, so a join or a departure leaves it unchanged.
 * It is an HMAC, so that the viewer cannot test which ids it covers.
 */
export async function getCheckpoint(
  { db, secretKeys }: Context,
  viewerId: string,
  channelId: string,
): Promise<Checkpoint> {
  const row = await db.queryOptional<{
    counter: number;
    joinedSeq: number;
    hiddenIds: string[];
  }>(sql`
    SELECT channel.counter, membership.joined_seq, ARRAY(
      SELECT participant.user_id FROM (${participants}) AS participant
      WHERE NOT ${isMemberVisible(sql`participant.user_id`)}
      ORDER BY participant.user_id
    ) AS hidden_ids
    FROM ${joinViewerChannels(viewerId)}
    WHERE channel.id = ${channelId}`);
  const { counter, joinedSeq, hiddenIds } = requireFound(row, 'Channel');
  const view = [channelId, viewerId, joinedSeq, ...hiddenIds].join();
  return { counter, viewKey: computeHmac(secretKeys.channelView, view) };
}
