import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { groupSchema, groupSummarySchema } from './groups';

export const groupInvitationSchema = z
  .object({
    id: idSchema,
    group: groupSummarySchema,
    inviter: memberSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'GroupInvitation' });

export type GroupInvitation = z.infer<typeof groupInvitationSchema>;

export const groupInvitationRoutes = defineRoutes({
  'GET /group-invitations': {
    summary: 'Invitations back into groups that the member left',
    access: 'member',
    response: createPageSchema(groupInvitationSchema),
  },
  'POST /group-invitations/:id/accept': {
    summary: 'Rejoin the group',
    access: 'member',
    params: idParamsSchema,
    response: groupSchema,
  },
  'POST /group-invitations/:id/decline': {
    summary: 'Decline an invitation without telling the inviter',
    access: 'member',
    params: idParamsSchema,
  },
});
