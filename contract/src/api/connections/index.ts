import { defineRoutes } from '../../routeDefinition';

export const connectionsRoutes = defineRoutes({});
