import { meRoutes } from './me';
import { sessionRoutes } from './sessions';

export * from './me';
export * from './sessions';

export const accountsRoutes = { ...meRoutes, ...sessionRoutes };
