import { connectionRoutes } from './connections';
import { memberProfileRoutes } from './profiles';
import { requestRoutes } from './requests';

export * from './connections';
export * from './profiles';
export * from './requests';

export const connectionsRoutes = {
  ...memberProfileRoutes,
  ...requestRoutes,
  ...connectionRoutes,
};
