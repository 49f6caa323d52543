import { hiddenMemberRoutes } from '@homefolk/contract';
import {
  listHiddenMembers,
  unhideMember,
} from '../../services/safety/hiddenMembers';
import { defineResourceRouter } from '../resourceRouter';

export const hiddenMemberRouter = defineResourceRouter(hiddenMemberRoutes, {
  'GET /hidden-members': ({ context, viewer, query }) =>
    listHiddenMembers(context, viewer.id, query.cursor),
  'DELETE /hidden-members/:userId': ({ context, viewer, params }) =>
    unhideMember(context, viewer.id, params.userId),
});
