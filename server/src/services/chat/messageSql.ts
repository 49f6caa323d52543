// SQL fragments over two aliases: `membership`, the viewer's channel_members row, and `message`.
import { MAX_UNREAD_COUNT } from '@homefolk/contract/rules/chat';
import { hideLimit, sql, type Sql } from '../../db/sql';
import { selectMedia } from '../media/mediaRefs';

export function isMemberVisible(memberId: Sql): Sql {
  return sql`(SELECT shows_content FROM member_visibility(membership.user_id, ${memberId}))`;
}

export const isMessageVisible = sql`(
  message.channel_id = membership.channel_id
  AND message.seq > membership.joined_seq
  AND ${isMemberVisible(sql`message.sender_id`)}
  AND (message.subject_id IS NULL OR ${isMemberVisible(sql`message.subject_id`)})
)`;

/** A column that holds the `MessageQuote` of `messageId`, or null if it is deleted or not visible. */
export function selectQuote(messageId: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'id', quoted.id, 'senderId', quoted.sender_id, 'type', quoted.type, 'body', quoted.body,
      'senderName', (SELECT first_name FROM users WHERE id = quoted.sender_id)
    )
    FROM messages AS quoted
    WHERE quoted.id = ${messageId} AND NOT quoted.deleted AND quoted.seq > membership.joined_seq
      AND ${isMemberVisible(sql`quoted.sender_id`)}
  )`;
}

/** A column that holds the `MessageRow` of `message` as the viewer sees it. */
export const messageColumn = sql`json_strip_nulls(json_build_object(
  'id', message.id, 'channelId', message.channel_id, 'clientId', message.client_id,
  'seq', message.seq, 'version', coalesce(message.changed_seq, message.seq),
  'senderId', message.sender_id,
  'senderName', (SELECT first_name FROM users WHERE id = message.sender_id),
  'type', message.type, 'body', message.body, 'deleted', message.deleted,
  'sentAt', message.sent_at, 'editedAt', message.edited_at,
  'isForwarded', nullif(message.is_forwarded, false),
  'media', ${selectMedia(sql`message.media_key`)},
  'replyToId', message.reply_to_id, 'replyTo', ${selectQuote(sql`message.reply_to_id`)},
  'systemEvent', message.system_event,
  'subject', (SELECT json_build_object('id', id, 'firstName', first_name) FROM users WHERE id = message.subject_id),
  'poll', message.poll,
  'votes', (
    SELECT json_agg(json_build_object('userId', vote.user_id, 'optionIndexes', vote.option_indexes) ORDER BY vote.user_id)
    FROM poll_votes AS vote
    WHERE message.poll IS NOT NULL AND vote.message_id = message.id
      -- An anonymous poll counts every vote. Otherwise blocking a voter would show their choice.
      AND ((message.poll -> 'isAnonymous')::boolean OR ${isMemberVisible(sql`vote.user_id`)})
  ),
  'reactions', (
    SELECT json_agg(json_build_object('userId', reaction.user_id, 'emoji', reaction.emoji) ORDER BY reaction.user_id)
    FROM message_reactions AS reaction
    WHERE reaction.message_id = message.id AND ${isMemberVisible(sql`reaction.user_id`)}
  )
))`;

/** A column that counts the viewer's unread messages. Visibility is checked once for each sender. */
export const unreadCountColumn = sql`(
  SELECT coalesce(sum(unread_sender.message_count), 0)::integer
  FROM (
    SELECT sender_id, count(*) AS message_count
    FROM (
      SELECT sender_id FROM messages
      WHERE channel_id = membership.channel_id AND seq > membership.read_seq
        AND sender_id <> membership.user_id AND type <> 'system' AND NOT deleted
      ORDER BY seq DESC
      ${hideLimit(MAX_UNREAD_COUNT)}
    ) AS unread_message
    GROUP BY sender_id
  ) AS unread_sender
  WHERE ${isMemberVisible(sql`unread_sender.sender_id`)}
)`;
