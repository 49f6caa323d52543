import { reportRoutes } from '@homefolk/contract';
import { createReport } from '../../services/safety/reports';
import { defineResourceRouter } from '../resourceRouter';

export const reportRouter = defineResourceRouter(reportRoutes, {
  'POST /reports': ({ context, viewer, body }) =>
    createReport(context, viewer.id, body),
});
