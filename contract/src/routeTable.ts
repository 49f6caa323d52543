import { accountsRoutes } from './api/accounts';
import { chatRoutes } from './api/chat';
import { connectionsRoutes } from './api/connections';
import { discoveryRoutes } from './api/discovery';
import { feedRoutes } from './api/feed';
import { groupsRoutes } from './api/groups';
import { mediaRoutes } from './api/media';
import { notificationsRoutes } from './api/notifications';
import { operationsRoutes } from './api/operations';
import { premiumRoutes } from './api/premium';
import { privacyRoutes } from './api/privacy';
import { safetyRoutes } from './api/safety';
import { verificationRoutes } from './api/verification';
import type { RequestInput, ResponseBody } from './routeDefinition';

export const routeTable = {
  ...accountsRoutes,
  ...chatRoutes,
  ...connectionsRoutes,
  ...discoveryRoutes,
  ...feedRoutes,
  ...groupsRoutes,
  ...mediaRoutes,
  ...notificationsRoutes,
  ...operationsRoutes,
  ...premiumRoutes,
  ...privacyRoutes,
  ...safetyRoutes,
  ...verificationRoutes,
};

export type Routes = typeof routeTable;
export type RouteKey = keyof Routes;
export type RouteInput<Key extends RouteKey> = RequestInput<Routes[Key]>;
export type RouteResponse<Key extends RouteKey> = ResponseBody<Routes[Key]>;
