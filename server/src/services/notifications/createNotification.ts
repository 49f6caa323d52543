import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
} from '@homefolk/contract/rules/notifications';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { enqueuePushes } from './sendPush';
import { isTypeOff } from './settings';

/** A post's like count comes from the post. These rows only name the latest liker who is still visible. */
const MAX_ROWS_PER_LIKE_GROUP = 5;

interface NewNotification {
  recipientIds: string[];
  event: NotificationEvent;
  /** The member who caused the event. They are never notified themselves. */
  actorId?: string;
  targetId: string;
  /** The item that contains the target, such as a comment's post. */
  parentId?: string;
}

interface StoredNotification {
  notificationId: string;
  userId: string;
  read: boolean;
}

/** A notification whose type the recipient has turned off is stored as read. */
function storeNotifications(
  { db, clock }: Context,
  { recipientIds, event, actorId, targetId, parentId }: NewNotification,
): Promise<StoredNotification[]> {
  return db.query(sql`
    INSERT INTO notifications (user_id, event, actor_id, target_id, parent_id, read, created_at)
    SELECT users.id, ${event}, ${actorId}, ${targetId}, ${parentId},
      ${isTypeOff(NOTIFICATION_EVENTS[event].type)}, ${clock.now()}
    FROM users
    WHERE users.id = ANY (${recipientIds}) AND (
      ${actorId}::uuid IS NULL
      OR (users.id <> ${actorId} AND (SELECT shows_content FROM member_visibility(users.id, ${actorId})))
    )
    ON CONFLICT (target_id, event, user_id, coalesce(actor_id, user_id))
      DO UPDATE SET read = excluded.read, created_at = excluded.created_at
    RETURNING id AS notification_id, user_id, read`);
}

async function trimLikeGroup({ db }: Context, postId: string): Promise<void> {
  await db.execute(sql`
    DELETE FROM notifications
    WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE target_id = ${postId} AND event = 'post_liked'
      ORDER BY created_at DESC, id DESC
      OFFSET ${MAX_ROWS_PER_LIKE_GROUP}
    ))`);
}

/** Notifies each recipient who may see the actor. A repeated event makes its notification new again. */
export async function createNotification(
  context: Context,
  notification: NewNotification,
): Promise<void> {
  const { event, targetId } = notification;
  const rows = await storeNotifications(context, notification);
  context.realtime.notifyDataChanged(
    rows.map(row => row.userId),
    ['notifications'],
  );
  if (event === 'post_liked') {
    await trimLikeGroup(context, targetId);
  }
  await enqueuePushes(
    context,
    NOTIFICATION_EVENTS[event].type,
    rows.filter(row => !row.read),
  );
}

type EventFilter = Pick<NewNotification, 'event' | 'targetId' | 'actorId'>;

async function changeNotifications(
  { db, realtime }: Context,
  change: Sql,
  { event, targetId, actorId }: EventFilter,
): Promise<void> {
  const rows = await db.query<{ userId: string }>(sql`
    ${change}
    WHERE target_id = ${targetId} AND event = ${event}
      AND (${actorId}::uuid IS NULL OR actor_id = ${actorId})
    RETURNING user_id`);
  realtime.notifyDataChanged(
    rows.map(row => row.userId),
    ['notifications'],
  );
}

/** Removes the notifications of an event that was undone, such as a withdrawn request or like. */
export function removeNotifications(
  context: Context,
  filter: EventFilter,
): Promise<void> {
  return changeNotifications(context, sql`DELETE FROM notifications`, filter);
}

/** Marks the notifications of an event as read once the recipient has acted on it. */
export function markEventRead(
  context: Context,
  filter: EventFilter,
): Promise<void> {
  return changeNotifications(
    context,
    sql`UPDATE notifications SET read = true`,
    filter,
  );
}
