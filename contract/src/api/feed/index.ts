import { defineRoutes } from '../../routeDefinition';

export const feedRoutes = defineRoutes({});
