import { moderationQueueRoutes } from '@homefolk/contract';
import { countOpenAppeals } from '../../services/safety/moderation/decisionLists';
import { getReportDetail } from '../../services/safety/moderation/reportDetail';
import {
  countOpenCases,
  listReportQueue,
} from '../../services/safety/moderation/reportQueue';
import { resolveReport } from '../../services/safety/moderation/resolveReport';
import { defineResourceRouter } from '../resourceRouter';

export const moderationQueueRouter = defineResourceRouter(
  moderationQueueRoutes,
  {
    'GET /moderation/counts': async ({ context, viewer, query }) => ({
      caseCount: await countOpenCases(context, viewer.id, query),
      appealCount: await countOpenAppeals(context, viewer.id),
    }),
    'GET /moderation/reports': ({ context, viewer, query }) =>
      listReportQueue(context, viewer.id, query),
    'GET /moderation/reports/:id': ({ context, viewer, params, query }) =>
      getReportDetail(context, viewer.id, params.id, query),
    'POST /moderation/reports/:id/resolve': ({
      context,
      viewer,
      params,
      body,
    }) => resolveReport(context, viewer.id, params.id, body),
  },
);
