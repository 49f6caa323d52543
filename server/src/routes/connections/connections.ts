import { connectionRoutes } from '@homefolk/contract';
import {
  listConnections,
  removeConnection,
} from '../../services/connections/connections';
import { defineResourceRouter } from '../resourceRouter';

export const connectionRouter = defineResourceRouter(connectionRoutes, {
  'GET /connections': ({ context, viewer, query }) =>
    listConnections(context, viewer.id, query),
  'DELETE /connections/:userId': ({ context, viewer, params }) =>
    removeConnection(context, viewer.id, params.userId),
});
