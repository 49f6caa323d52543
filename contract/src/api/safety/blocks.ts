import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';

const userParamsSchema = z.object({ userId: idSchema });

/** A row of the blocked or hidden list. It has no photo, so that the list cannot be used to watch someone. */
export const excludedMemberSchema = z
  .object({
    id: idSchema,
    firstName: z
      .string()
      .nullable()
      .describe('Null if the member is unavailable'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ExcludedMember' });

export type ExcludedMember = z.infer<typeof excludedMemberSchema>;

export const blockRoutes = defineRoutes({
  'GET /blocks': {
    summary: 'The members whom the member has blocked, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(excludedMemberSchema),
  },
  'PUT /blocks/:userId': {
    summary: 'Block a member without telling them',
    access: 'member',
    params: userParamsSchema,
  },
  'DELETE /blocks/:userId': {
    summary: 'Unblock a member. The connection is not restored',
    access: 'member',
    params: userParamsSchema,
  },
});

export const hiddenMemberRoutes = defineRoutes({
  'GET /hidden-members': {
    summary: "The members whom the member's reports have hidden, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(excludedMemberSchema),
  },
  'DELETE /hidden-members/:userId': {
    summary: "Show a reported member's content again. The report stays open",
    access: 'member',
    params: userParamsSchema,
  },
});
