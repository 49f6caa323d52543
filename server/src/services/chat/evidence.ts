import type { MessageType } from '@homefolk/contract/rules/chat';
import type { Context } from '../../context';
import { hideLimit, sql, type Sql } from '../../db/sql';

const NEIGHBOUR_COUNT = 5;

export interface MessageContent {
  body: string;
  mediaKey: string | null;
  pollOptions: string[] | null;
}

/** For moderators only: it ignores blocks, and includes what was deleted or edited away. */
export interface MessageEvidence extends MessageContent {
  id: string;
  channelId: string;
  senderId: string;
  senderName: string;
  type: MessageType;
  sentAt: Date;
  deleted: boolean;
  /** Oldest first. The last one of a deleted message is what the deletion removed. */
  revisions: (MessageContent & { replacedAt: string })[];
}

export interface ReportedMessage {
  message: MessageEvidence;
  before: MessageEvidence[];
  after: MessageEvidence[];
}

/** A condition on the message `target`: `memberId` left its group, or was removed, after it was sent. */
function hasLaterDeparture(memberId: string): Sql {
  return sql`EXISTS (
    SELECT FROM messages AS line
    WHERE line.channel_id = target.channel_id AND line.seq > target.seq AND (
      (line.system_event = 'member_removed' AND line.subject_id = ${memberId})
      OR (line.system_event = 'member_left' AND line.sender_id = ${memberId})
    )
  )`;
}

/**
 * Returns a message and five either side. Returns undefined if its deleted content was erased, or
 * unless `reporterId` is a member who joined before it or a former member who departed after it.
 */
export async function getReportedMessage(
  { db }: Context,
  reporterId: string,
  messageId: string,
): Promise<ReportedMessage | undefined> {
  const readableMessages = sql`
    SELECT * FROM messages WHERE channel_id = target.channel_id AND seq > coalesce(membership.joined_seq, 0) AND type <> 'system'`;
  const rows = await db.query<MessageEvidence>(sql`
    SELECT message.id, message.channel_id, message.sender_id, users.first_name AS sender_name, message.type,
      message.body, message.media_key, message.poll -> 'options' AS poll_options, message.sent_at, message.deleted,
      ARRAY(
        SELECT json_build_object('body', body, 'mediaKey', media_key, 'pollOptions', poll -> 'options', 'replacedAt', replaced_at)
        FROM message_revisions WHERE message_id = message.id ORDER BY id
      ) AS revisions
    FROM messages AS target
    LEFT JOIN channel_members AS membership ON (membership.channel_id, membership.user_id) = (target.channel_id, ${reporterId})
    CROSS JOIN LATERAL (
      (${readableMessages} AND seq < target.seq ORDER BY seq DESC ${hideLimit(NEIGHBOUR_COUNT)})
      UNION ALL
      (${readableMessages} AND seq >= target.seq ORDER BY seq ${hideLimit(NEIGHBOUR_COUNT + 1)})
    ) AS message
    JOIN users ON users.id = message.sender_id
    WHERE target.id = ${messageId} AND (membership.user_id IS NOT NULL OR ${hasLaterDeparture(reporterId)})
    ORDER BY message.seq`);
  const index = rows.findIndex(row => row.id === messageId);
  const message = rows[index];
  if (!message || (message.deleted && message.revisions.length === 0)) {
    return undefined;
  }
  return {
    message,
    before: rows.slice(0, index),
    after: rows.slice(index + 1),
  };
}
