import { randomUUID } from 'node:crypto';
import type {
  MessageAck,
  SendMessageInput,
  ServerEvents,
} from '@homefolk/contract';
import type { Context } from '../../server/src/context';
import { sql, type Sql } from '../../server/src/db/sql';
import type { SocketClient } from './socketClient';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;
export type MessageContent = OmitFromEach<
  SendMessageInput,
  'channelId' | 'clientId'
> & { clientId?: string };

/** Resolves to the ack, or rejects with an error that has the refusal's fields. A string is sent as text. */
export function sendMessage(
  { socket }: SocketClient,
  channelId: string,
  content: string | MessageContent,
): Promise<MessageAck> {
  const fields: MessageContent =
    typeof content === 'string' ? { type: 'text', body: content } : content;
  const { clientId = randomUUID() } = fields;
  return new Promise((resolve, reject) => {
    const handleAck: ServerEvents['message:ack'] = ack => {
      if (ack.clientId === clientId) {
        removeListeners();
        resolve(ack);
      }
    };
    const handleRefusal: ServerEvents['message:refused'] = refusal => {
      if (refusal.clientId === clientId) {
        removeListeners();
        reject(Object.assign(new Error(), refusal.error));
      }
    };
    function removeListeners(): void {
      socket
        .off('message:ack', handleAck)
        .off('message:refused', handleRefusal);
    }
    socket.on('message:ack', handleAck).on('message:refused', handleRefusal);
    socket.emit('message:send', { ...fields, channelId, clientId });
  });
}

/** Marks the channel as open. Its response also shows that every earlier event has arrived. */
export function joinChannel({ socket }: SocketClient, channelId: string) {
  return new Promise(resolve =>
    socket.emit('channel:join', { channelId }, resolve),
  );
}

interface BulkMessages {
  channelId: string;
  /** The senders take turns. */
  senderIds: string[];
  messageCount: number;
}

/** A statement that appends `Message 1` to `Message N`, one second apart and ending at `endTime`. */
export function createBulkMessagesStatement(
  { channelId, senderIds, messageCount }: BulkMessages,
  endTime: Date,
): Sql {
  return sql`
    WITH channel AS (
      UPDATE channels SET counter = counter + ${messageCount}, last_message_at = ${endTime}
      WHERE id = ${channelId}
      RETURNING id, counter - ${messageCount} AS previous_counter
    )
    INSERT INTO messages (channel_id, seq, sender_id, type, body, search_text, sent_at)
    SELECT id, previous_counter + number, (${senderIds}::uuid[])[1 + (number - 1) % ${senderIds.length}], 'text',
      'Message ' || number, 'message ' || number,
      ${endTime}::timestamptz - (${messageCount} - number) * interval '1 second'
    FROM channel, generate_series(1, ${messageCount}::integer) AS number`;
}

/** Appends `Message 1` to `Message N` without delivering them, and returns their ids in that order. */
export async function insertBulkMessages(
  { db, clock }: Context,
  messages: BulkMessages,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    sql`${createBulkMessagesStatement(messages, clock.now())} RETURNING id`,
  );
  return rows.map(row => row.id);
}
