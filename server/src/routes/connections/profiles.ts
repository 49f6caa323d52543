import { memberProfileRoutes } from '@homefolk/contract';
import { getMemberProfile } from '../../services/connections/profile';
import { defineResourceRouter } from '../resourceRouter';

export const memberProfileRouter = defineResourceRouter(memberProfileRoutes, {
  'GET /users/:id': ({ context, viewer, params }) =>
    getMemberProfile(context, viewer.id, params.id),
});
