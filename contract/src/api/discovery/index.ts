import { defineRoutes } from '../../routeDefinition';

export const discoveryRoutes = defineRoutes({});
