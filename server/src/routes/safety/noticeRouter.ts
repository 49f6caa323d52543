import { noticeRoutes } from '@homefolk/contract';
import {
  createAppeal,
  findSanctionNotice,
  getNotice,
} from '../../services/safety/notices';
import { defineResourceRouter } from '../resourceRouter';

export const noticeRouter = defineResourceRouter(noticeRoutes, {
  'GET /notices/:id': ({ context, viewer, params }) =>
    getNotice(context, viewer.id, params.id),
  'POST /notices/:id/appeal': ({ context, viewer, params, body }) =>
    createAppeal(context, viewer.id, params.id, body.text),
  'GET /me/sanction': async ({ context, viewer }) => ({
    notice: (await findSanctionNotice(context, viewer.id)) ?? null,
  }),
});
