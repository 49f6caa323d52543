import { defineRoutes } from '../../routeDefinition';
import { meSchema } from '../accounts/me';
import { locationInputSchema } from './locationInput';

export const locationRoutes = defineRoutes({
  'PUT /me/location': {
    summary: 'Set the position, and with it the city and the current country',
    access: 'member',
    body: locationInputSchema,
    response: meSchema,
  },
});
