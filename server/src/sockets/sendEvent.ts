import { sendMessageSchema } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { z } from 'zod';
import { parseInput, toApiError } from '../apiError';
import type { Context } from '../context';
import type { SendQueue } from '../services/chat/sendQueue';
import { SendStream } from '../services/chat/sendStream';
import type { MessageDraft } from '../services/chat/storeMessages';
import type { MemberSocket } from './socketServer';

/** A refusal echoes even an invalid `clientId`, so that the client can match it to its send. */
const echoedFieldsSchema = z.object({ clientId: z.string().max(100) });

function parseDraft(senderId: string, payload: unknown): MessageDraft {
  const input = parseInput(sendMessageSchema, payload);
  return {
    senderId,
    channelId: input.channelId,
    clientId: input.clientId,
    type: input.type,
    body: input.body,
    searchText: foldForSearch(input.body),
    replyToId: input.replyToId ?? undefined,
    mediaKey: 'mediaRef' in input ? input.mediaRef.key : undefined,
    poll: 'poll' in input ? { ...input.poll, isClosed: false } : undefined,
  };
}

export function listenForSends(
  context: Context,
  socket: MemberSocket,
  sendQueue: SendQueue,
): void {
  const stream = new SendStream(context.clock, {
    acknowledge: ack => socket.emit('message:ack', ack),
    refuse: (clientId, error) =>
      socket.emit('message:refused', { clientId, error: error.toBody() }),
  });
  socket.on('message:send', payload => {
    try {
      sendQueue.enqueue(stream, parseDraft(socket.data.userId, payload));
    } catch (error) {
      socket.emit('message:refused', {
        clientId: echoedFieldsSchema.safeParse(payload).data?.clientId ?? null,
        error: toApiError(error, context.logger).toBody(),
      });
    }
  });
}
