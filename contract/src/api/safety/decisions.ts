import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  APPEAL_OUTCOMES,
  DECISION_REASON_LIMITS,
  MODERATION_ACTIONS,
} from '../../rules/moderation';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../schemas/common';
import { decisionFieldsSchema } from './notices';

const reasonSchema = createTextSchema(DECISION_REASON_LIMITS);

export const moderationDecisionSchema = decisionFieldsSchema
  .extend({
    action: z.enum(MODERATION_ACTIONS),
    reportId: idSchema,
    memberName: z.string(),
    moderatorName: z.string().nullable().describe('Null after a purge'),
  })
  .meta({ id: 'ModerationDecision' });

export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;

export const decisionRoutes = defineRoutes({
  'GET /moderation/appeals': {
    summary: 'The decisions with an open appeal, oldest appeal first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationDecisionSchema),
  },
  'GET /moderation/sanctions': {
    summary: 'The suspensions and bans in force, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationDecisionSchema),
  },
  'POST /moderation/decisions/:id/resolve-appeal': {
    summary: 'Deny an appeal, or grant it and so lift the decision',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ outcome: z.enum(APPEAL_OUTCOMES), reason: reasonSchema }),
  },
  'POST /moderation/decisions/:id/lift': {
    summary:
      'Lift a penalty, which also grants its open appeal. Removed content is not restored',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
  },
});
