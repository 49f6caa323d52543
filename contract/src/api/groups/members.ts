import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { groupMemberIdsSchema } from './groups';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

const blockedGroupMemberSchema = memberSummarySchema.pick({
  id: true,
  firstName: true,
});

export type BlockedGroupMember = z.infer<typeof blockedGroupMemberSchema>;

export const groupMemberRoutes = defineRoutes({
  'POST /groups/:id/members': {
    summary:
      'Add connections to a group, and invite those who left it (admins)',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ memberIds: groupMemberIdsSchema.min(1) }),
    response: z.object({
      addedIds: z.array(idSchema),
      invitedIds: z.array(idSchema),
    }),
  },
  'PATCH /groups/:id/members/:userId': {
    summary: 'Grant or revoke the admin role (admins)',
    access: 'member',
    params: memberParamsSchema,
    body: z.object({ isAdmin: z.boolean() }),
  },
  'DELETE /groups/:id/members/:userId': {
    summary: "Remove a member (admins), or leave with one's own id",
    access: 'member',
    params: memberParamsSchema,
  },
  'DELETE /groups/:id/unavailable-members': {
    summary:
      'Remove every member who is unavailable to the caller, without revealing whether there were any (admins)',
    access: 'member',
    params: idParamsSchema,
  },
  'GET /groups/:id/blocked-members': {
    summary:
      'Members of the group whom this admin blocked or hid, and can still remove',
    access: 'member',
    params: idParamsSchema,
    response: createPageSchema(blockedGroupMemberSchema),
  },
});
