import { groupRoutes } from '@homefolk/contract';
import { createGroup } from '../../services/groups/createGroup';
import { getGroup } from '../../services/groups/getGroup';
import { updateGroup } from '../../services/groups/updateGroup';
import { defineResourceRouter } from '../resourceRouter';

export const groupRouter = defineResourceRouter(groupRoutes, {
  'POST /groups': ({ context, viewer, body }) =>
    createGroup(context, viewer.id, body),
  'GET /groups/:id': ({ context, viewer, params }) =>
    getGroup(context, viewer.id, params.id),
  'PATCH /groups/:id': ({ context, viewer, params, body }) =>
    updateGroup(context, viewer.id, params.id, body),
});
