import { z } from 'zod';
import {
  MESSAGE_BODY_LIMITS,
  MESSAGE_CAPTION_LIMITS,
  POLL_OPTION_COUNT_LIMITS,
  POLL_OPTION_LIMITS,
  POLL_QUESTION_LIMITS,
} from '../../rules/chat';
import { MEDIA_KINDS } from '../../rules/media';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
} from '../../schemas/common';
import { apiErrorSchema } from '../../schemas/error';
import { mediaKeySchema } from '../../schemas/mediaRef';
import type { SocketEventTable } from '../../socketEventDefinition';
import { unreadStateSchema } from './channels';
import { messageSchema, seqSchema } from './message';

const channelEventSchema = z.object({ channelId: idSchema });

const sendBaseSchema = channelEventSchema.extend({
  // Not lower-cased, because the acknowledgement echoes it.
  clientId: z.uuid(),
  replyToId: idSchema.nullish(),
});

const pollInputSchema = z.object({
  options: z
    .array(createNameSchema(POLL_OPTION_LIMITS))
    .min(POLL_OPTION_COUNT_LIMITS.min)
    .max(POLL_OPTION_COUNT_LIMITS.max)
    .refine(options => new Set(options).size === options.length, 'duplicate'),
  allowsMultiple: z.boolean().default(false),
  isAnonymous: z.boolean().default(false),
});

export const sendMessageSchema = z.discriminatedUnion('type', [
  sendBaseSchema.extend({
    type: z.literal('text'),
    body: createTextSchema(MESSAGE_BODY_LIMITS),
  }),
  sendBaseSchema.extend({
    type: z.enum(MEDIA_KINDS),
    body: createTextSchema(MESSAGE_CAPTION_LIMITS).default(''),
    mediaRef: z.object({ key: mediaKeySchema }),
  }),
  sendBaseSchema.extend({
    type: z.literal('poll'),
    body: createTextSchema(POLL_QUESTION_LIMITS),
    poll: pollInputSchema,
  }),
]);

const messageAckSchema = z.object({
  clientId: idSchema,
  id: idSchema,
  seq: seqSchema,
});

export type SendMessageInput = z.input<typeof sendMessageSchema>;
export type MessageAck = z.infer<typeof messageAckSchema>;

export const chatClientEvents = {
  'channel:join': {
    summary:
      "Mark the open conversation. Only typing events depend on it; messages reach all of a member's devices",
    payload: channelEventSchema,
    response: z.object({ ok: z.boolean(), error: apiErrorSchema.optional() }),
  },
  'channel:leave': {
    summary: 'Mark the conversation as no longer open',
    payload: channelEventSchema,
  },
  'channel:typing': {
    summary: 'Report that the member is typing',
    payload: channelEventSchema,
  },
  'message:send': {
    summary:
      'Send a message. Idempotent on clientId; answered by message:ack or message:refused',
    payload: sendMessageSchema,
  },
} satisfies SocketEventTable;

export const chatServerEvents = {
  'message:ack': {
    summary:
      'The message is committed. It follows message:new, or message:updated for a repeated send',
    payload: messageAckSchema,
  },
  'message:refused': {
    summary:
      'The send failed. After rate_limited, unavailable or internal_error, resend in the original order; other codes are final',
    payload: z.object({
      clientId: z
        .string()
        .nullable()
        .describe('Null if the event had no usable clientId'),
      error: apiErrorSchema,
    }),
  },
  'message:new': {
    summary: "A new message. The sender's own devices receive it too",
    payload: messageSchema,
  },
  'message:updated': {
    summary:
      'The text, quote, reactions or votes of a message changed, or its sender repeated the send',
    payload: messageSchema,
  },
  'message:deleted': {
    summary: 'A message was deleted for everyone',
    payload: messageSchema,
  },
  'channel:typing': {
    summary: 'Another member is typing in the open conversation',
    payload: channelEventSchema.extend({
      memberId: idSchema,
      firstName: z.string(),
    }),
  },
  'channel:read': {
    summary:
      "Another member read the recipient's messages up to peerReadSeq. Keep the greatest value",
    payload: channelEventSchema.extend({ peerReadSeq: seqSchema }),
  },
  'channel:unread': {
    summary: "The member's own read position moved on one of their devices",
    payload: unreadStateSchema,
  },
} satisfies SocketEventTable;
