import { blockRoutes } from '@homefolk/contract';
import {
  blockMember,
  listBlockedMembers,
  unblockMember,
} from '../../services/safety/blocks';
import { defineResourceRouter } from '../resourceRouter';

export const blockRouter = defineResourceRouter(blockRoutes, {
  'GET /blocks': ({ context, viewer, query }) =>
    listBlockedMembers(context, viewer.id, query.cursor),
  'PUT /blocks/:userId': ({ context, viewer, params }) =>
    blockMember(context, viewer.id, params.userId),
  'DELETE /blocks/:userId': ({ context, viewer, params }) =>
    unblockMember(context, viewer.id, params.userId),
});
