import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { REQUEST_NOTE_LIMITS, REQUEST_STATUSES } from '../../rules/requests';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { groupSummarySchema } from '../groups/groups';
import { connectionSchema } from './connections';

export const requestNoteSchema = createTextSchema(REQUEST_NOTE_LIMITS);

/** An introduction to a member, or a request to join an open group. */
export const connectionRequestSchema = z
  .object({
    id: idSchema,
    fromId: idSchema,
    toId: idSchema.nullable().describe('Null for a request to join a group'),
    note: z.string(),
    status: z
      .enum(REQUEST_STATUSES)
      .describe('The sender sees a declined request as pending'),
    createdAt: timestampSchema,
    member: memberSummarySchema
      .nullable()
      .describe("The other member; null on one's own request to join a group"),
    group: groupSummarySchema.nullable(),
  })
  .meta({ id: 'ConnectionRequest' });

export type ConnectionRequest = z.infer<typeof connectionRequestSchema>;

export const requestAllowanceSchema = z
  .object({
    dailyLimit: z.int(),
    remainingToday: z.int(),
    resetsAt: timestampSchema,
    isPendingCapReached: z.boolean(),
  })
  .meta({ id: 'RequestAllowance' });

export type RequestAllowance = z.infer<typeof requestAllowanceSchema>;

export const requestRoutes = defineRoutes({
  'POST /requests': {
    summary: "Send an introduction, or accept the recipient's own pending one",
    access: 'member',
    body: z.object({ toId: idSchema, note: requestNoteSchema }),
    response: connectionRequestSchema.extend({
      chatChannelId: idSchema
        .nullable()
        .describe(
          'Set when the requests crossed and the two are now connected',
        ),
    }),
  },
  'GET /requests/incoming': {
    summary:
      'Pending requests to the member and to groups that they administer',
    access: 'member',
    query: pageQuerySchema.extend({ groupId: idSchema.optional() }),
    response: createPageSchema(connectionRequestSchema),
  },
  'GET /requests/incoming/count': {
    summary: 'The number of incoming requests, counted up to 100',
    access: 'member',
    response: z.object({ count: z.int() }),
  },
  'GET /requests/outgoing': {
    summary: "The member's unanswered requests",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(connectionRequestSchema),
  },
  'GET /requests/allowance': {
    summary: 'How many more requests the member may send today',
    access: 'member',
    response: requestAllowanceSchema,
  },
  'POST /requests/:id/accept': {
    summary:
      'Connect with the sender, and add them to the group that they asked to join',
    access: 'member',
    params: idParamsSchema,
    response: connectionSchema,
  },
  'POST /requests/:id/decline': {
    summary: 'Decline a request without telling the sender',
    access: 'member',
    params: idParamsSchema,
  },
  'POST /requests/:id/withdraw': {
    summary: "Withdraw one's own request",
    access: 'member',
    params: idParamsSchema,
  },
});
