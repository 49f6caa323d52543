import { accountsRouters } from './accounts';
import { chatRouters } from './chat';
import { connectionsRouters } from './connections';
import { discoveryRouters } from './discovery';
import { feedRouters } from './feed';
import { groupsRouters } from './groups';
import { mediaRouters } from './media';
import { notificationsRouters } from './notifications';
import { operationsRouters } from './operations';
import { premiumRouters } from './premium';
import { privacyRouters } from './privacy';
import { safetyRouters } from './safety';
import { verificationRouters } from './verification';

export const apiRouters = [
  ...accountsRouters,
  ...chatRouters,
  ...connectionsRouters,
  ...discoveryRouters,
  ...feedRouters,
  ...groupsRouters,
  ...mediaRouters,
  ...notificationsRouters,
  ...operationsRouters,
  ...premiumRouters,
  ...privacyRouters,
  ...safetyRouters,
  ...verificationRouters,
];
