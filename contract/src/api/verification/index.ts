import { defineRoutes } from '../../routeDefinition';

export const verificationRoutes = defineRoutes({});
