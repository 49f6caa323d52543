import { openGroupRoutes } from '@homefolk/contract';
import { sendJoinRequest } from '../../services/groups/joinRequests';
import { listOpenGroups } from '../../services/groups/listings';
import { defineResourceRouter } from '../resourceRouter';

export const openGroupRouter = defineResourceRouter(openGroupRoutes, {
  'GET /groups/open': ({ context, viewer, query }) =>
    listOpenGroups(context, viewer.id, query.cursor),
  'POST /groups/:id/join-requests': ({ context, viewer, params, body }) =>
    sendJoinRequest(context, viewer.id, params.id, body.note),
});
