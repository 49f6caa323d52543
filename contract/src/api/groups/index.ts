import { groupRoutes } from './groups';
import { groupInvitationRoutes } from './invitations';
import { groupMemberRoutes } from './members';
import { openGroupRoutes } from './openGroups';

export * from './groups';
export * from './invitations';
export * from './members';
export * from './openGroups';

export const groupsRoutes = {
  ...openGroupRoutes,
  ...groupRoutes,
  ...groupMemberRoutes,
  ...groupInvitationRoutes,
};
