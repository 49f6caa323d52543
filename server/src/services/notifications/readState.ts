import { MAX_UNREAD_NOTIFICATION_COUNT } from '@homefolk/contract/rules/notifications';
import { requireFound } from '../../apiError';
import type { Context } from '../../context';
import { hideLimit, sql } from '../../db/sql';
import {
  isSameLikeGroup,
  selectMessageItems,
  selectStoredItems,
} from './notificationSql';

export function countUnreadNotifications(
  { db }: Context,
  viewerId: string,
): Promise<{ unreadCount: number }> {
  return db.queryOne(sql`
    SELECT count(*) AS unread_count
    FROM (
      SELECT FROM ${selectStoredItems(viewerId)} AS item WHERE NOT read
      UNION ALL SELECT FROM ${selectMessageItems(viewerId)} AS item WHERE NOT read
      ${hideLimit(MAX_UNREAD_NOTIFICATION_COUNT)}
    ) AS unread_item`);
}

/** `notificationId` names a stored row, or a channel for its unread messages. */
export async function markNotificationRead(
  { db, realtime }: Context,
  viewerId: string,
  notificationId: string,
): Promise<void> {
  const row = await db.queryOptional(sql`
    WITH chosen AS (
      SELECT * FROM notifications WHERE id = ${notificationId} AND user_id = ${viewerId}
    ),
    updated_notifications AS (
      UPDATE notifications SET read = true
      FROM chosen
      WHERE notifications.target_id = chosen.target_id AND notifications.user_id = chosen.user_id
        AND (notifications.id = chosen.id OR ${isSameLikeGroup(sql`notifications`, sql`chosen`)})
    ),
    updated_membership AS (
      UPDATE channel_members SET notification_read_seq = (SELECT counter FROM channels WHERE id = channel_id)
      WHERE channel_id = ${notificationId} AND user_id = ${viewerId}
      RETURNING channel_id
    )
    SELECT FROM chosen UNION ALL SELECT FROM updated_membership`);
  requireFound(row, 'Notification');
  realtime.notifyDataChanged([viewerId], ['notifications']);
}

export async function markAllNotificationsRead(
  { db, realtime }: Context,
  viewerId: string,
): Promise<void> {
  await db.execute(sql`
    WITH updated_notifications AS (
      UPDATE notifications SET read = true WHERE user_id = ${viewerId} AND NOT read
    )
    UPDATE channel_members SET notification_read_seq = counter
    FROM channels
    WHERE channels.id = channel_id AND user_id = ${viewerId}
      AND counter > greatest(read_seq, notification_read_seq)`);
  realtime.notifyDataChanged([viewerId], ['notifications']);
}
