import type { Message } from '@homefolk/contract';
import type { Context } from '../../context';
import { sql, type Sql } from '../../db/sql';
import { toMessage, type MessageRow } from './messageRows';
import { isMessageVisible, messageColumn } from './messageSql';

/** The start of a `selection`. Further conditions follow it with AND. */
export const visibleMessages = sql`SELECT * FROM messages AS message WHERE ${isMessageVisible}`;

/** Returns the messages of `selection` as the viewer sees them, by rising seq. */
export async function loadMessages(
  context: Context,
  viewerId: string,
  channelId: string,
  selection: Sql,
): Promise<Message[]> {
  const rows = await context.db.query<{ message: MessageRow }>(sql`
    SELECT ${messageColumn} AS message
    FROM channel_members AS membership, LATERAL (${selection}) AS message
    WHERE membership.channel_id = ${channelId} AND membership.user_id = ${viewerId}
    ORDER BY message.seq`);
  return rows.map(row => toMessage(context, row.message, viewerId));
}
