import { defineRoutes } from '../../routeDefinition';

export const premiumRoutes = defineRoutes({});
