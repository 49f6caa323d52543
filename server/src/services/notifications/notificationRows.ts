import type { NotificationItem } from '@homefolk/contract';
import {
  NOTIFICATION_EVENTS,
  type NotificationTargetType,
} from '@homefolk/contract/rules/notifications';
import { truncateText } from '@homefolk/contract/rules/text';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { unreadCountColumn } from '../chat/messageSql';
import { selectLikeCount } from '../feed/postCounts';
import { isCommentVisible, isPostVisible } from '../feed/visibility';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';

const MAX_EXCERPT_CHARACTERS = 100;

export interface NotificationRow extends Omit<
  NotificationItem,
  'type' | 'targetType' | 'actor' | 'createdAt'
> {
  actor: MemberSummaryRow | null;
  createdAt: Date;
}

const isMessageItem = sql`item.message_body IS NOT NULL`;

function hasTargetType(targetType: NotificationTargetType): Sql {
  const events = Object.entries(NOTIFICATION_EVENTS)
    .filter(([, definition]) => definition.targetType === targetType)
    .map(([event]) => event);
  return sql`item.event = ANY (${events})`;
}

function selectGroupName(viewerId: string): Sql {
  return sql`(
    SELECT name FROM channels JOIN channel_members ON channel_id = channels.id
    WHERE channels.id = item.target_id AND user_id = ${viewerId}
  )`;
}

/** Read from the target itself, so that an edit, a deletion or a removal reaches the notification. */
function selectExcerpt(viewerId: string): Sql {
  return sql`CASE
    WHEN ${isMessageItem} THEN item.message_body
    WHEN ${hasTargetType('comment')} THEN (
      SELECT comments.text FROM comments JOIN posts ON posts.id = comments.post_id
      WHERE comments.id = item.target_id
        AND ${isCommentVisible(viewerId, sql`comments`)} AND ${isPostVisible(viewerId)}
    )
    -- The host deleted their account, which hides the post. Its guests still need its title.
    WHEN item.event = 'meetup_abandoned' THEN (
      SELECT title FROM meetups JOIN posts ON posts.id = post_id
      WHERE post_id = item.target_id AND posts.status = 'visible'
    )
    WHEN ${hasTargetType('post')} THEN (
      SELECT coalesce(meetups.title, posts.text) FROM posts LEFT JOIN meetups ON meetups.post_id = posts.id
      WHERE posts.id = item.target_id AND ${isPostVisible(viewerId)}
    )
    WHEN item.event = 'request_received' THEN (SELECT note FROM connection_requests WHERE id = item.target_id)
    WHEN item.event = 'group_invited' THEN (
      SELECT name FROM group_invitations JOIN channels ON channels.id = group_id
      WHERE group_invitations.id = item.target_id
    )
    WHEN item.event IN ('group_join_requested', 'group_join_accepted') THEN ${selectGroupName(viewerId)}
  END`;
}

function selectCount(viewerId: string): Sql {
  return sql`greatest(1, CASE
    WHEN ${isMessageItem} THEN (
      SELECT ${unreadCountColumn} FROM channel_members AS membership
      WHERE channel_id = item.target_id AND user_id = ${viewerId}
    )
    WHEN item.event = 'post_liked' THEN (
      SELECT ${selectLikeCount(viewerId)}
        - (SELECT count(*) FROM post_likes WHERE post_id = posts.id AND user_id = ${viewerId})
      FROM posts WHERE id = item.target_id
    )
  END)`;
}

/** The columns of a `NotificationRow`, over the alias `item`. */
export function selectNotificationColumns(viewerId: string): Sql {
  return sql`
    item.id, item.event, item.target_id, item.parent_id, item.read, item.created_at,
    ${selectMemberSummary(viewerId, sql`item.actor_id`)} AS actor,
    CASE item.event WHEN 'group_message_received' THEN ${selectGroupName(viewerId)} END AS group_name,
    ${selectExcerpt(viewerId)} AS excerpt,
    ${selectCount(viewerId)} AS count`;
}

export function toNotification(
  context: Context,
  { actor, excerpt, createdAt, ...row }: NotificationRow,
  viewerId: string,
): NotificationItem {
  return {
    ...row,
    ...NOTIFICATION_EVENTS[row.event],
    actor: actor && toMemberSummary(context, actor, viewerId),
    excerpt: excerpt
      ? truncateText(excerpt.replace(/\s+/g, ' '), MAX_EXCERPT_CHARACTERS)
      : null,
    createdAt: createdAt.toISOString(),
  };
}
