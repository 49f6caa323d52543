import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  MESSAGE_CAPTION_LIMITS,
  POLL_OPTION_COUNT_LIMITS,
  REACTION_EMOJIS,
} from '../../rules/chat';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
} from '../../schemas/common';
import { messageSchema } from './message';

export const messageRoutes = defineRoutes({
  'PATCH /messages/:id': {
    summary: "Edit the text or caption of one's own message",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ body: createTextSchema(MESSAGE_CAPTION_LIMITS) }),
    response: messageSchema,
  },
  'DELETE /messages/:id': {
    summary:
      "Delete a message for everyone, as its sender or the group's admin",
    access: 'member',
    params: idParamsSchema,
  },
  'PUT /messages/:id/reaction': {
    summary: "Set one's reaction, or remove it with null",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ emoji: z.enum(REACTION_EMOJIS).nullable() }),
    response: messageSchema,
  },
  'PUT /messages/:id/vote': {
    summary: "Replace one's vote in a poll. An empty list withdraws it",
    access: 'member',
    params: idParamsSchema,
    body: z.object({
      optionIndexes: z.array(z.int().min(0)).max(POLL_OPTION_COUNT_LIMITS.max),
    }),
    response: messageSchema,
  },
  'POST /messages/:id/close-poll': {
    summary: "End the voting in one's own poll",
    access: 'member',
    params: idParamsSchema,
    response: messageSchema,
  },
  'POST /messages/:id/forward': {
    summary:
      'Send a copy, which does not name the first author. Idempotent on clientId',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ channelId: idSchema, clientId: idSchema }),
    response: messageSchema,
  },
});
