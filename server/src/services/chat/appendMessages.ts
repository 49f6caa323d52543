import type { SystemEvent } from '@homefolk/contract/rules/chat';
import { foldForSearch } from '@homefolk/contract/rules/search';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { loadDeliveries } from './deliveries';

export interface ServerMessage {
  senderId: string;
  body: string;
  systemEvent?: SystemEvent;
  subjectId?: string;
}

/** Stores and delivers messages that the server writes itself, without the checks on a member's send. */
export async function appendMessages(
  context: Context,
  channelId: string,
  messages: ServerMessage[],
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const now = context.clock.now();
  const drafts = messages.map((message, index) => ({
    ...message,
    seqOffset: index + 1,
    type: message.systemEvent ? 'system' : 'text',
    searchText: foldForSearch(message.body),
  }));
  const rows = await context.db.query<{ id: string }>(sql`
    WITH channel AS (
      UPDATE channels SET counter = counter + ${messages.length}, last_message_at = ${now}
      WHERE id = ${channelId}
      RETURNING id, counter - ${messages.length} AS previous_counter
    )
    INSERT INTO messages (channel_id, seq, sender_id, type, body, search_text, system_event, subject_id, sent_at)
    SELECT channel.id, previous_counter + "seqOffset", "senderId", type, body, "searchText", "systemEvent", "subjectId", ${now}
    FROM channel, json_to_recordset(${JSON.stringify(drafts)}) AS draft (
      "seqOffset" integer, "senderId" uuid, type text, body text, "searchText" text, "systemEvent" text, "subjectId" uuid
    )
    RETURNING id`);
  const deliveries = await loadDeliveries(
    context,
    rows.map(row => row.id),
  );
  for (const { userIds, message } of deliveries) {
    context.realtime.emitToUsers(userIds, 'message:new', message);
  }
}
