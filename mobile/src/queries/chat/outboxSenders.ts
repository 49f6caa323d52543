import type { MessageQuote, SendMessageInput } from '@homefolk/contract';
import { ApiError, type ClientErrorBody } from '../../services/apiError';
import { REQUEST_TIMEOUT_MS } from '../../services/httpTransport';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';
import type { OutboxSender, SendContext } from '../outboxSender';

export type PollInput = Extract<SendMessageInput, { type: 'poll' }>['poll'];

export interface MessagePayload {
  body: string;
  replyTo?: MessageQuote;
  poll?: PollInput;
}

/** Its `queueKey` is the channel's id, and it has at most one photo or video. */
export type UnsentMessage = OutboxEntry<MessagePayload>;

const DISCONNECTED: ClientErrorBody = {
  code: 'network',
  message: 'The socket closed before message:ack',
};
const TIMED_OUT: ClientErrorBody = {
  code: 'timeout',
  message: `No message:ack within ${REQUEST_TIMEOUT_MS} ms`,
};

function toSendInput(entry: UnsentMessage): SendMessageInput {
  const { body, replyTo, poll } = entry.payload;
  const [media] = entry.uploadedMedia;
  const fields = {
    channelId: entry.queueKey,
    clientId: entry.clientId,
    replyToId: replyTo?.id,
    body,
  };
  if (media) {
    return { ...fields, type: media.kind, mediaRef: { key: media.key } };
  }
  return poll ? { ...fields, type: 'poll', poll } : { ...fields, type: 'text' };
}

/** Resolves on the ack. The message itself arrives just before it, and `useChatSync` caches it. */
function sendMessage(
  entry: UnsentMessage,
  { socket, signal }: SendContext,
): Promise<void> {
  const cleanups: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const handleDisconnect = () => reject(new ApiError(DISCONNECTED));
    const timer = setTimeout(() => {
      reject(new ApiError(TIMED_OUT));
      // A socket that died in a network handover still looks connected.
      socket.reconnect();
    }, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', handleDisconnect);
    cleanups.push(
      () => clearTimeout(timer),
      () => signal.removeEventListener('abort', handleDisconnect),
      socket.on('disconnected', handleDisconnect),
      socket.on('message:ack', ({ clientId }) => {
        if (clientId === entry.clientId) {
          resolve();
        }
      }),
      socket.on('message:refused', ({ clientId, error }) => {
        if (clientId === entry.clientId) {
          reject(new ApiError(error));
        }
      }),
    );
    if (!socket.emit('message:send', toSendInput(entry))) {
      handleDisconnect();
    }
  }).finally(() => cleanups.forEach(cleanup => cleanup()));
}

export const messageSender: OutboxSender<MessagePayload> = {
  kind: 'message',
  send: sendMessage,
};

export const chatOutboxSenders: OutboxSender[] = [messageSender];
