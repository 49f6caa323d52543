import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
} from '@homefolk/contract/rules/notifications';
import type { Context } from '../../context';
import { hideValue, sql, type Sql } from '../../db/sql';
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

/** One event, with a separate target for each recipient. */
interface NotificationBatch extends Omit<
  NewNotification,
  'recipientIds' | 'targetId'
> {
  recipients: { userId: string; targetId: string }[];
}

interface StoredNotification {
  notificationId: string;
  userId: string;
  read: boolean;
}

/** A notification whose type the recipient has turned off is stored as read. */
function storeNotifications(
  { db, clock }: Context,
  { recipients, event, actorId, parentId }: NotificationBatch,
): Promise<StoredNotification[]> {
  const userIds = recipients.map(recipient => recipient.userId);
  const targetIds = recipients.map(recipient => recipient.targetId);
  return db.query(sql`
    INSERT INTO notifications (user_id, event, actor_id, target_id, parent_id, read, created_at)
    SELECT users.id, ${event}, ${actorId}, recipient.target_id, ${parentId},
      ${isTypeOff(NOTIFICATION_EVENTS[event].type)}, ${clock.now()}
    FROM unnest(${hideValue(userIds, 'uuid[]')}, ${hideValue(targetIds, 'uuid[]')}) AS recipient (user_id, target_id)
    JOIN users ON users.id = recipient.user_id
    WHERE (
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
export async function createNotificationBatch(
  context: Context,
  batch: NotificationBatch,
): Promise<void> {
  const rows = await storeNotifications(context, batch);
  context.realtime.notifyDataChanged(
    rows.map(row => row.userId),
    ['notifications'],
  );
  await enqueuePushes(
    context,
    NOTIFICATION_EVENTS[batch.event].type,
    rows.filter(row => !row.read),
  );
}

/** Like `createNotificationBatch`, with one target for all recipients. */
export async function createNotification(
  context: Context,
  { recipientIds, targetId, ...fields }: NewNotification,
): Promise<void> {
  const recipients = [...new Set(recipientIds)].map(userId => ({
    userId,
    targetId,
  }));
  await createNotificationBatch(context, { ...fields, recipients });
  if (fields.event === 'post_liked') {
    await trimLikeGroup(context, targetId);
  }
}

type EventFilter = Pick<NewNotification, 'event' | 'targetId' | 'actorId'>;

async function changeNotifications(
  { db, realtime }: Context,
  change: Sql,
  filters: EventFilter[],
): Promise<void> {
  if (filters.length === 0) {
    return;
  }
  const rows = await db.query<{ userId: string }>(sql`
    ${change}
    WHERE id = ANY (ARRAY(
      SELECT matching.id
      FROM json_to_recordset(${JSON.stringify(filters)}) AS filter (event text, "targetId" uuid, "actorId" uuid)
      JOIN notifications AS matching ON matching.target_id = "targetId" AND matching.event = filter.event
      WHERE "actorId" IS NULL OR matching.actor_id = "actorId"
    ))
    RETURNING user_id`);
  realtime.notifyDataChanged(
    rows.map(row => row.userId),
    ['notifications'],
  );
}

/** Removes the notifications of events that were undone, such as a withdrawn request or like. */
export function removeNotifications(
  context: Context,
  filters: EventFilter[],
): Promise<void> {
  return changeNotifications(context, sql`DELETE FROM notifications`, filters);
}

/** Marks the notifications of events as read once the recipient has acted on them. */
export function markEventsRead(
  context: Context,
  filters: EventFilter[],
): Promise<void> {
  return changeNotifications(
    context,
    sql`UPDATE notifications SET read = true`,
    filters,
  );
}
