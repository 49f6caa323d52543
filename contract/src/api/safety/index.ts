import { blockRoutes, hiddenMemberRoutes } from './blocks';
import { reportRoutes } from './reports';

export * from './blocks';
export * from './reports';

export const safetyRoutes = {
  ...blockRoutes,
  ...hiddenMemberRoutes,
  ...reportRoutes,
};
