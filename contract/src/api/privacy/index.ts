import { defineRoutes } from '../../routeDefinition';

export const privacyRoutes = defineRoutes({});
