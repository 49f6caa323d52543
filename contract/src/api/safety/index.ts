import { defineRoutes } from '../../routeDefinition';

export const safetyRoutes = defineRoutes({});
