import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { CHAT_SEARCH_LIMITS } from '../../rules/chat';
import {
  createNameSchema,
  createPageSchema,
  createTokenSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../schemas/common';
import { messageSchema, seqSchema } from './message';

const seqQuerySchema = z.coerce.number<number>().pipe(seqSchema);

const checkpointSchema = z
  .object({
    counter: seqSchema.describe(
      "The response reflects every change up to this value of the channel's counter",
    ),
    viewKey: createTokenSchema(64).describe(
      'Changes when a current or former member becomes hidden from the viewer, or visible again. Do not catch up from a checkpoint older than 28 days, which a purge can make valid again',
    ),
  })
  .describe('The query of the next catch-up call');

const messagePageSchema = z.object({
  items: z.array(messageSchema).describe('By rising seq'),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
  checkpoint: checkpointSchema,
});

const messageChangesSchema = z.object({
  items: z
    .array(messageSchema)
    .describe('New and changed messages, by rising seq'),
  isComplete: z
    .boolean()
    .describe(
      'False if too much changed: drop the loaded messages and fetch a page',
    ),
  checkpoint: checkpointSchema,
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageChanges = z.infer<typeof messageChangesSchema>;

export const messageHistoryRoutes = defineRoutes({
  'GET /channels/:id/messages': {
    summary:
      'Get the newest page of messages, or the page around, before or after a position',
    access: 'member',
    params: idParamsSchema,
    query: z
      .object({
        around: idSchema
          .optional()
          .describe('A deleted or hidden message is not_found'),
        beforeSeq: seqQuerySchema.optional(),
        afterSeq: seqQuerySchema.optional(),
      })
      .refine(
        query => Object.keys(query).length <= 1,
        'at most one of around, beforeSeq and afterSeq is allowed',
      ),
    response: messagePageSchema,
  },
  'GET /channels/:id/changes': {
    summary:
      'Catch up on every send, edit, deletion, reaction and vote since a checkpoint',
    access: 'member',
    params: idParamsSchema,
    query: z.object({
      counter: seqQuerySchema,
      viewKey: checkpointSchema.shape.viewKey.optional(),
    }),
    response: messageChangesSchema,
  },
  'GET /channels/:id/search': {
    summary: 'List the messages that contain every word of q, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ q: createNameSchema(CHAT_SEARCH_LIMITS) }),
    response: createPageSchema(messageSchema),
  },
  'GET /channels/:id/media': {
    summary: 'List photo and video messages, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  },
});
