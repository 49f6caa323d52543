import { defineRoutes } from '../../routeDefinition';

export const groupsRoutes = defineRoutes({});
