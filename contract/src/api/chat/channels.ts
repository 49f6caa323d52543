import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { CHAT_SEARCH_LIMITS } from '../../rules/chat';
import {
  createNameSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { messageQuoteSchema, messageSchema, seqSchema } from './message';

export const channelSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['direct', 'group']),
    peer: memberSummarySchema
      .nullable()
      .describe(
        'The other member of a direct channel; null if they are unavailable',
      ),
    group: z
      .object({
        id: idSchema,
        name: z.string().describe('Empty if a moderator removed it'),
        photoUrl: z.url().nullable(),
      })
      .nullable(),
    lastMessage: messageSchema.nullable(),
    updatedAt: timestampSchema.describe(
      'The list is sorted by this, newest first',
    ),
    unreadCount: z.int(),
    readSeq: seqSchema.describe("The viewer's read position"),
    peerReadSeq: seqSchema.describe(
      "The viewer's messages up to this seq were read by another member",
    ),
    isMuted: z.boolean(),
  })
  .meta({ id: 'Channel' });

export const channelDetailSchema = channelSchema.extend({
  members: z
    .array(memberSummarySchema)
    .describe('Those whom the viewer may see, including the viewer'),
  pinnedMessage: messageQuoteSchema.nullable(),
  isAdmin: z.boolean().describe("A group's admin may delete any message"),
  canPin: z.boolean(),
});

const unreadTotalSchema = z.object({
  totalUnreadCount: z
    .int()
    .describe('Unread messages in channels that are not muted'),
});

export const unreadStateSchema = unreadTotalSchema.extend({
  channelId: idSchema,
  readSeq: seqSchema,
  unreadCount: z.int(),
});

export type Channel = z.infer<typeof channelSchema>;
export type ChannelDetail = z.infer<typeof channelDetailSchema>;
export type UnreadState = z.infer<typeof unreadStateSchema>;

export const channelRoutes = defineRoutes({
  'GET /channels': {
    summary: 'List conversations, optionally those whose name contains q',
    access: 'member',
    query: pageQuerySchema.extend({
      q: createNameSchema(CHAT_SEARCH_LIMITS).optional(),
    }),
    response: createPageSchema(channelSchema),
  },
  'GET /channels/unread': {
    summary: 'Count unread messages for the tab badge',
    access: 'member',
    response: unreadTotalSchema,
  },
  'GET /channels/:id': {
    summary: 'Get one conversation with its members and pinned message',
    access: 'member',
    params: idParamsSchema,
    response: channelDetailSchema,
  },
  'PUT /channels/:id/read': {
    summary: 'Move the read position forward to seq',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ seq: seqSchema }),
    response: unreadStateSchema,
  },
  'PUT /channels/:id/mute': {
    summary: 'Mute or unmute a conversation',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ isMuted: z.boolean() }),
  },
  'PUT /channels/:id/pin': {
    summary: 'Pin a message, or unpin with null. In a group, for admins only',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ messageId: idSchema.nullable() }),
  },
});
