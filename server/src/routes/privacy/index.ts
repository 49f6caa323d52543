import { privacyRoutes } from '@homefolk/contract';
import { deleteAccount } from '../../services/privacy/deleteAccount';
import { listExportItems } from '../../services/privacy/export/listExportItems';
import { getOperator } from '../../services/privacy/operator';
import { defineResourceRouter } from '../resourceRouter';

const privacyRouter = defineResourceRouter(privacyRoutes, {
  'DELETE /me': ({ context, viewer }) => deleteAccount(context, viewer.id),
  'GET /me/export': ({ context, viewer, query }) =>
    listExportItems(context, viewer.id, query.cursor),
  'GET /operator': ({ context }) => getOperator(context),
});

export const privacyRouters = [privacyRouter];
