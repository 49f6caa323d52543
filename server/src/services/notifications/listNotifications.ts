import type { NotificationItem, Page } from '@homefolk/contract';
import type { Context } from '../../context';
import { hideLimit, inlineLimit, sql, type Sql } from '../../db/sql';
import {
  getCreationPosition,
  isBeforePosition,
  type Position,
} from '../keyset';
import { createPaginator } from '../pagination';
import {
  selectNotificationColumns,
  toNotification,
  type NotificationRow,
} from './notificationRows';
import { selectMessageItems, selectStoredItems } from './notificationSql';

const PAGE_SIZE = 20;
const paginator = createPaginator<Position>('notifications');

function selectPage(items: Sql, position: Position | undefined): Sql {
  return sql`(
    SELECT * FROM ${items} AS candidate
    WHERE ${isBeforePosition(sql`created_at, id`, position)}
    ORDER BY created_at DESC, id DESC
    ${hideLimit(PAGE_SIZE + 1)}
  )`;
}

export async function listNotifications(
  context: Context,
  viewerId: string,
  cursor?: string,
): Promise<Page<NotificationItem>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<NotificationRow>(sql`
    SELECT ${selectNotificationColumns(viewerId)}
    FROM (
      ${selectPage(selectStoredItems(viewerId), position)}
      UNION ALL ${selectPage(selectMessageItems(viewerId), position)}
    ) AS item
    ORDER BY item.created_at DESC, item.id DESC
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: row => toNotification(context, row, viewerId),
  });
}

/** Returns the item as the viewer's list would show it now. */
export async function findNotification(
  context: Context,
  viewerId: string,
  notificationId: string,
): Promise<NotificationItem | undefined> {
  const row = await context.db.queryOptional<NotificationRow>(sql`
    SELECT ${selectNotificationColumns(viewerId)}
    FROM (${selectStoredItems(viewerId)} UNION ALL ${selectMessageItems(viewerId)}) AS item
    WHERE item.id = ${notificationId}`);
  return row && toNotification(context, row, viewerId);
}
