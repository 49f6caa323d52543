import { groupInvitationRoutes } from '@homefolk/contract';
import {
  acceptInvitation,
  declineInvitation,
  listInvitations,
} from '../../services/groups/invitations';
import { defineResourceRouter } from '../resourceRouter';

export const groupInvitationRouter = defineResourceRouter(
  groupInvitationRoutes,
  {
    'GET /group-invitations': ({ context, viewer }) =>
      listInvitations(context, viewer.id),
    'POST /group-invitations/:id/accept': ({ context, viewer, params }) =>
      acceptInvitation(context, viewer.id, params.id),
    'POST /group-invitations/:id/decline': ({ context, viewer, params }) =>
      declineInvitation(context, viewer.id, params.id),
  },
);
