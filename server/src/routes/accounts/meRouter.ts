import { meRoutes } from '@homefolk/contract';
import { getMe } from '../../services/accounts/me';
import { defineResourceRouter } from '../resourceRouter';

export const meRouter = defineResourceRouter(meRoutes, {
  'GET /me': ({ context, viewer }) => getMe(context, viewer.id),
});
