// A member's list has two sources with the same columns: stored rows, and channels with unread messages.
import { sql, type Sql } from '../../db/sql';
import { isMemberVisible } from '../chat/messageSql';
import { isTypeOff } from './settings';

function isActorVisible(viewerId: string, notification: Sql): Sql {
  return sql`(${notification}.actor_id IS NULL OR (
    SELECT CASE ${notification}.event WHEN 'member_joined_nearby' THEN is_listed ELSE shows_content END
    FROM member_visibility(${viewerId}, ${notification}.actor_id)
  ))`;
}

/** A condition on two aliases of `notifications`: both are likes of one post, which the list shows as one item. */
export function isSameLikeGroup(first: Sql, second: Sql): Sql {
  return sql`(
    ${first}.event = 'post_liked' AND ${second}.event = 'post_liked' AND ${first}.target_id = ${second}.target_id
  )`;
}

/** The newest visible like of a post represents all of its likes. */
export function selectStoredItems(viewerId: string): Sql {
  return sql`(
    SELECT id, event, actor_id, target_id, parent_id, read, created_at, NULL AS message_body
    FROM notifications AS notification
    WHERE user_id = ${viewerId} AND ${isActorVisible(viewerId, sql`notification`)}
      AND (event <> 'post_liked' OR NOT EXISTS (
        SELECT FROM notifications AS newer
        WHERE ${isSameLikeGroup(sql`newer`, sql`notification`)}
          AND (newer.created_at, newer.id) > (notification.created_at, notification.id)
          AND ${isActorVisible(viewerId, sql`newer`)}
      ))
  )`;
}

/** Joins each unmuted `membership` that has unread messages to the newest of them, as `message`. */
export const unreadMemberships = sql`
  channel_members AS membership
  JOIN LATERAL (
    SELECT seq, sender_id, body, sent_at FROM messages
    WHERE channel_id = membership.channel_id AND seq > membership.read_seq
      AND sender_id <> membership.user_id AND type <> 'system' AND NOT deleted
      AND ${isMemberVisible(sql`messages.sender_id`)}
    ORDER BY seq DESC
    LIMIT 1
  ) AS message ON NOT membership.is_muted`;

export function selectMessageItems(viewerId: string): Sql {
  return sql`(
    SELECT membership.channel_id AS id,
      (
        SELECT CASE kind WHEN 'group' THEN 'group_message_received' ELSE 'message_received' END
        FROM channels WHERE id = membership.channel_id
      ) AS event,
      message.sender_id AS actor_id, membership.channel_id AS target_id, NULL::uuid AS parent_id,
      message.seq <= membership.notification_read_seq
        OR (SELECT ${isTypeOff('message')} FROM users WHERE id = ${viewerId}) AS read,
      message.sent_at AS created_at, message.body AS message_body
    FROM ${unreadMemberships}
    WHERE membership.user_id = ${viewerId}
  )`;
}
