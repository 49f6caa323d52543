import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../schemas/common';
import {
  connectionRequestSchema,
  requestNoteSchema,
} from '../connections/requests';
import { groupSummarySchema } from './groups';

/** All that an outsider learns of a listed group. It names no member. */
export const openGroupSchema = groupSummarySchema
  .extend({
    description: z.string(),
    memberCount: z.int(),
    isMember: z.boolean(),
    requestId: idSchema
      .nullable()
      .describe("The viewer's unanswered request to join"),
  })
  .meta({ id: 'OpenGroup' });

export type OpenGroup = z.infer<typeof openGroupSchema>;

export const openGroupRoutes = defineRoutes({
  'GET /groups/open': {
    summary:
      "Groups listed for the member's community in their current country",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(openGroupSchema),
  },
  'POST /groups/:id/join-requests': {
    summary: 'Ask to join a listed group, under the request caps',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ note: requestNoteSchema }),
    response: connectionRequestSchema,
  },
});
