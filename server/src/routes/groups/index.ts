import { groupRouter } from './groups';
import { groupInvitationRouter } from './invitations';
import { groupMemberRouter } from './members';
import { openGroupRouter } from './openGroups';

// /groups/open must be matched before /groups/:id.
export const groupsRouters = [
  openGroupRouter,
  groupRouter,
  groupMemberRouter,
  groupInvitationRouter,
];
