import { z } from 'zod';
import {
  MESSAGE_TYPES,
  REACTION_EMOJIS,
  SYSTEM_EVENTS,
} from '../../rules/chat';
import { idSchema, timestampSchema } from '../../schemas/common';
import { mediaRefSchema } from '../../schemas/mediaRef';

/** A value of a channel's counter. */
export const seqSchema = z.int().min(0);

export const messageQuoteSchema = z
  .object({
    id: idSchema,
    senderId: idSchema,
    senderName: z.string(),
    type: z.enum(MESSAGE_TYPES),
    body: z.string().describe('The start of the text, caption or question'),
  })
  .meta({ id: 'MessageQuote' });

const reactionSchema = z.object({
  emoji: z.enum(REACTION_EMOJIS),
  memberIds: z.array(idSchema),
});

const pollSchema = z.object({
  options: z.array(
    z.object({
      text: z.string(),
      voteCount: z.int(),
      isChosen: z.boolean().describe('The viewer voted for this option'),
      voterIds: z.array(idSchema).describe('Empty in an anonymous poll'),
    }),
  ),
  voterCount: z.int(),
  allowsMultiple: z.boolean(),
  isAnonymous: z.boolean(),
  isClosed: z.boolean(),
});

/** A field that does not apply is omitted, which keeps a plain text message small. */
export const messageSchema = z
  .object({
    id: idSchema,
    channelId: idSchema,
    clientId: idSchema,
    seq: seqSchema.describe('The order in the channel. Gaps are normal'),
    version: seqSchema.describe(
      'Of two copies of a message, the one with the greater version is current',
    ),
    senderId: idSchema,
    senderName: z.string(),
    type: z.enum(MESSAGE_TYPES),
    body: z.string().describe('The text, caption or poll question'),
    sentAt: timestampSchema,
    deleted: z
      .boolean()
      .describe('A deleted message has an empty body and no optional field'),
    editedAt: timestampSchema.optional(),
    isForwarded: z.literal(true).optional(),
    mediaRef: mediaRefSchema.optional(),
    replyToId: idSchema.optional(),
    replyTo: messageQuoteSchema
      .optional()
      .describe(
        'Omitted if the message replyToId is unavailable to the viewer',
      ),
    reactions: z.array(reactionSchema).optional(),
    poll: pollSchema.optional(),
    system: z
      .object({
        event: z.enum(SYSTEM_EVENTS),
        subject: z.object({ id: idSchema, firstName: z.string() }).nullable(),
      })
      .optional(),
  })
  .meta({ id: 'Message' });

export type Message = z.infer<typeof messageSchema>;
export type MessageQuote = z.infer<typeof messageQuoteSchema>;
export type Reaction = z.infer<typeof reactionSchema>;
export type Poll = z.infer<typeof pollSchema>;
