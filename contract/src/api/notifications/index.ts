import { defineRoutes } from '../../routeDefinition';

export const notificationsRoutes = defineRoutes({});
