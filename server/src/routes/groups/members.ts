import { groupMemberRoutes } from '@homefolk/contract';
import {
  leaveGroup,
  removeGroupMember,
  removeUnavailableMembers,
} from '../../services/groups/departures';
import {
  addGroupMembers,
  listBlockedGroupMembers,
} from '../../services/groups/members';
import { setAdminRole } from '../../services/groups/roles';
import { defineResourceRouter } from '../resourceRouter';

export const groupMemberRouter = defineResourceRouter(groupMemberRoutes, {
  'POST /groups/:id/members': ({ context, viewer, params, body }) =>
    addGroupMembers(context, viewer.id, params.id, body.memberIds),
  'PATCH /groups/:id/members/:userId': ({ context, viewer, params, body }) =>
    setAdminRole(context, viewer.id, {
      groupId: params.id,
      userId: params.userId,
      isAdmin: body.isAdmin,
    }),
  'DELETE /groups/:id/members/:userId': ({ context, viewer, params }) =>
    params.userId === viewer.id
      ? leaveGroup(context, viewer.id, params.id)
      : removeGroupMember(context, viewer.id, params.id, params.userId),
  'DELETE /groups/:id/unavailable-members': ({ context, viewer, params }) =>
    removeUnavailableMembers(context, viewer.id, params.id),
  'GET /groups/:id/blocked-members': ({ context, viewer, params }) =>
    listBlockedGroupMembers(context, viewer.id, params.id),
});
