import type { NotificationEvent } from '@homefolk/contract/rules/notifications';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';

interface NewNotification {
  recipientIds: string[];
  event: NotificationEvent;
  /** The member who caused the event. They are never notified themselves. */
  actorId?: string;
  targetId: string;
  /** The item that contains the target, such as a comment's post. */
  parentId?: string;
}

/** Notifies each recipient who may see the actor. */
export async function createNotification(
  { db, clock, realtime }: Context,
  { recipientIds, event, actorId, targetId, parentId }: NewNotification,
): Promise<void> {
  const rows = await db.query<{ userId: string }>(sql`
    INSERT INTO notifications (user_id, event, actor_id, target_id, parent_id, created_at)
    SELECT recipient_id, ${event}, ${actorId}, ${targetId}, ${parentId}, ${clock.now()}
    FROM unnest(${recipientIds}::uuid[]) AS recipient_id
    WHERE ${actorId}::uuid IS NULL OR (
      recipient_id <> ${actorId}
      AND (SELECT shows_content FROM member_visibility(recipient_id, ${actorId}))
    )
    RETURNING user_id`);
  realtime.notifyDataChanged(
    rows.map(row => row.userId),
    ['notifications'],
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
