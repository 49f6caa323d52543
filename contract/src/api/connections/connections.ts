import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createNameSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';

const SEARCH_TEXT_LIMITS = { min: 0, max: 200 };

export const connectionSchema = z
  .object({
    id: idSchema,
    userA: idSchema,
    userB: idSchema,
    chatChannelId: idSchema,
    createdAt: timestampSchema,
    member: memberSummarySchema,
  })
  .meta({ id: 'Connection' });

export type Connection = z.infer<typeof connectionSchema>;

export const connectionRoutes = defineRoutes({
  'GET /connections': {
    summary: "The member's connections, newest first; q searches first names",
    access: 'member',
    query: pageQuerySchema.extend({
      q: createNameSchema(SEARCH_TEXT_LIMITS).optional(),
    }),
    response: createPageSchema(connectionSchema),
  },
  'DELETE /connections/:userId': {
    summary: 'Remove a connection without blocking',
    access: 'member',
    params: z.object({ userId: idSchema }),
  },
});
