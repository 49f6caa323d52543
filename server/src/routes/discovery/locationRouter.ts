import { locationRoutes } from '@homefolk/contract';
import { getMe } from '../../services/accounts/me';
import { changeLocation } from '../../services/discovery/changeLocation';
import { defineResourceRouter } from '../resourceRouter';

export const locationRouter = defineResourceRouter(locationRoutes, {
  'PUT /me/location': async ({ context, viewer, body }) => {
    await changeLocation(context, viewer.id, body);
    return getMe(context, viewer.id);
  },
});
