import type { Message } from '@homefolk/contract';
import type { Context } from '../../context';
import { hideValue, sql } from '../../db/sql';
import { toMessage, type MessageRow } from './messageRows';
import { isMessageVisible, messageColumn } from './messageSql';

/** A message and the members who all see it alike, so that it is encoded once for them. */
export interface Delivery {
  userIds: string[];
  message: Message;
}

const namedMemberIds = sql`
  SELECT message.sender_id
  UNION SELECT message.subject_id
  UNION SELECT sender_id FROM messages WHERE id = message.reply_to_id
  UNION SELECT user_id FROM message_reactions WHERE message_id = message.id
  UNION SELECT user_id FROM poll_votes WHERE message_id = message.id`;

/** Groups the channel's members by every fact that affects how they see `message`. */
const audiences = sql`
  WITH exclusions AS MATERIALIZED (
    SELECT member_id, viewer_id FROM (${namedMemberIds}) AS named (member_id), excluded_viewers(member_id)
  )
  SELECT array_agg(viewer.user_id) AS user_ids
  FROM channel_members AS viewer
  WHERE viewer.channel_id = message.channel_id AND viewer.joined_seq < message.seq
  GROUP BY
    ARRAY(SELECT member_id FROM exclusions WHERE viewer_id = viewer.user_id ORDER BY member_id),
    (SELECT option_indexes FROM poll_votes WHERE message_id = message.id AND user_id = viewer.user_id),
    viewer.joined_seq < (SELECT seq FROM messages WHERE id = message.reply_to_id)`;

/** Returns the deliveries of each message, by rising seq. One member stands for each audience. */
export async function loadDeliveries(
  context: Context,
  messageIds: string[],
): Promise<Delivery[]> {
  if (messageIds.length === 0) {
    return [];
  }
  const rows = await context.db.query<{
    userIds: string[];
    viewerId: string;
    message: MessageRow;
  }>(sql`
    SELECT audience.user_ids, membership.user_id AS viewer_id, ${messageColumn} AS message
    FROM messages AS message
    CROSS JOIN LATERAL (${audiences}) AS audience
    JOIN LATERAL (
      SELECT * FROM channel_members WHERE channel_id = message.channel_id AND user_id = audience.user_ids[1]
      OFFSET 0 -- Fixes the join order, so that the audiences are not recomputed for every member.
    ) AS membership ON ${isMessageVisible}
    WHERE message.id = ANY (${hideValue(messageIds, 'uuid[]')})
    ORDER BY message.seq`);
  // A media URL is made for one viewer, so each of them gets their own copy of such a message.
  return rows.flatMap(({ userIds, viewerId, message }) =>
    message.media
      ? userIds.map(userId => ({
          userIds: [userId],
          message: toMessage(context, message, userId),
        }))
      : [{ userIds, message: toMessage(context, message, viewerId) }],
  );
}
