import { decisionRoutes } from '@homefolk/contract';
import {
  listOpenAppeals,
  listSanctions,
} from '../../services/safety/moderation/decisionLists';
import {
  liftDecision,
  resolveAppeal,
} from '../../services/safety/moderation/reviewDecision';
import { defineResourceRouter } from '../resourceRouter';

export const decisionRouter = defineResourceRouter(decisionRoutes, {
  'GET /moderation/appeals': ({ context, viewer, query }) =>
    listOpenAppeals(context, viewer.id, query.cursor),
  'GET /moderation/sanctions': ({ context, viewer, query }) =>
    listSanctions(context, viewer.id, query.cursor),
  'POST /moderation/decisions/:id/resolve-appeal': ({
    context,
    viewer,
    params,
    body,
  }) =>
    resolveAppeal(context, {
      ...body,
      moderatorId: viewer.id,
      decisionId: params.id,
    }),
  'POST /moderation/decisions/:id/lift': ({ context, viewer, params, body }) =>
    liftDecision(context, {
      ...body,
      moderatorId: viewer.id,
      decisionId: params.id,
    }),
});
