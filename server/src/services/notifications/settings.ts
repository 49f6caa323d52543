import type { NotificationSettings } from '@homefolk/contract';
import type { NotificationType } from '@homefolk/contract/rules/notifications';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';

const settingsColumns = sql`notification_types AS types, shows_previews`;

/** A condition on `users`. */
export function isTypeOff(type: NotificationType): Sql {
  return sql`users.notification_types @> ${JSON.stringify({ [type]: false })}`;
}

export function getNotificationSettings(
  { db }: Context,
  userId: string,
): Promise<NotificationSettings> {
  return db.queryOne(
    sql`SELECT ${settingsColumns} FROM users WHERE id = ${userId}`,
  );
}

export function updateNotificationSettings(
  { db }: Context,
  userId: string,
  { types = {}, showsPreviews }: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return db.queryOne(sql`
    UPDATE users SET
      notification_types = notification_types || ${JSON.stringify(types)},
      shows_previews = coalesce(${showsPreviews}, shows_previews)
    WHERE id = ${userId}
    RETURNING ${settingsColumns}`);
}
