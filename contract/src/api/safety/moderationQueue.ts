import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  DECISION_REASON_LIMITS,
  MAX_QUEUE_COUNT,
  MODERATION_ACTIONS,
  PRESET_REASONS,
  QUEUE_REASONS,
  SUSPENSION_DAY_LIMITS,
} from '../../rules/moderation';
import { ACCOUNT_STATUSES } from '../../rules/profile';
import { REPORT_TARGET_TYPES } from '../../rules/safety';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from '../../schemas/common';
import { mediaKeySchema, mediaRefSchema } from '../../schemas/mediaRef';
import { moderationDecisionSchema } from './decisions';
import { reportSchema } from './reports';

const queueFilterSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES).optional(),
  reason: z.enum(QUEUE_REASONS).optional(),
});

export type QueueFilter = z.infer<typeof queueFilterSchema>;

/** A report as moderators read it. They do not learn who sent it either. */
export const moderationReportSchema = reportSchema
  .extend({
    reason: z.enum(QUEUE_REASONS),
    comment: z.string().describe('For listed_term, the matching terms'),
    action: z.enum(MODERATION_ACTIONS).nullable(),
  })
  .meta({ id: 'ModerationReport' });

export type ModerationReport = z.infer<typeof moderationReportSchema>;

/** The oldest open report on a target. It stands for all open reports on that target. */
export const queueItemSchema = moderationReportSchema
  .extend({
    reportCount: z.int(),
    reasons: z.array(z.enum(QUEUE_REASONS)),
    memberName: z.string(),
  })
  .meta({ id: 'ModerationQueueItem' });

export type QueueItem = z.infer<typeof queueItemSchema>;

export const evidenceSchema = z
  .object({
    id: z.int(),
    authorNumber: z
      .int()
      .describe(
        '0 for the reported member. Others are numbered, because one of them may be the reporter',
      ),
    title: z.string().describe('The name on a profile or a group'),
    text: z.string(),
    media: z.array(mediaRefSchema),
    isDeleted: z.boolean().describe('It was deleted before the report'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Evidence' });

export type Evidence = z.infer<typeof evidenceSchema>;

export const memberRecordSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    age: z.int().nullable(),
    status: z.enum(ACCOUNT_STATUSES),
    isVerified: z.boolean(),
    joinedAt: timestampSchema,
    otherOpenCaseCount: z.int(),
    dismissedCaseCount: z.int(),
    penalties: z.array(moderationDecisionSchema).describe('Newest first'),
  })
  .meta({ id: 'MemberRecord' });

export type MemberRecord = z.infer<typeof memberRecordSchema>;

export const reportDetailSchema = moderationReportSchema
  .extend({
    content: evidenceSchema
      .nullable()
      .describe('As last reported. Null once the copy has been erased'),
    revisions: z.array(evidenceSchema).describe('Other versions, newest first'),
    context: z.object({
      before: z.array(evidenceSchema),
      after: z.array(evidenceSchema),
    }),
    reportCount: z.int(),
    reports: z
      .array(moderationReportSchema)
      .describe('The latest reports of the case, newest first'),
    member: memberRecordSchema,
    decision: moderationDecisionSchema.nullable(),
    nextReportId: idSchema
      .nullable()
      .describe('The next item of the queue under the same filter'),
  })
  .meta({ id: 'ReportDetail' });

export type ReportDetail = z.infer<typeof reportDetailSchema>;

const profilePartsSchema = z
  .object({ photoKeys: z.array(mediaKeySchema).max(100), bio: z.boolean() })
  .refine(parts => parts.bio || parts.photoKeys.length > 0, 'empty');

export type ProfileParts = z.infer<typeof profilePartsSchema>;

const penaltyInputSchema = z.object({
  reason: createTextSchema(DECISION_REASON_LIMITS),
  presetReason: z
    .enum(PRESET_REASONS)
    .optional()
    .describe('Set if reason is the text of this preset'),
  alsoRemoveContent: z.boolean().optional(),
  profileParts: profilePartsSchema
    .optional()
    .describe(
      'What to remove from a reported profile. By default, the bio and every photo',
    ),
  lastReportedAt: timestampInputSchema
    .optional()
    .describe(
      'The time of the newest report that the moderator read. Later ones stay open',
    ),
});

export const resolutionSchema = z.discriminatedUnion('action', [
  penaltyInputSchema.pick({ lastReportedAt: true }).extend({
    action: z.literal('dismiss'),
    reason: createTextSchema({ ...DECISION_REASON_LIMITS, min: 0 }).default(''),
  }),
  penaltyInputSchema.extend({
    action: z.enum(['remove_content', 'warn', 'ban']),
  }),
  penaltyInputSchema.extend({
    action: z.literal('suspend'),
    days: z.int().min(SUSPENSION_DAY_LIMITS.min).max(SUSPENSION_DAY_LIMITS.max),
  }),
]);

export type Resolution = z.infer<typeof resolutionSchema>;

export const moderationQueueRoutes = defineRoutes({
  'GET /moderation/counts': {
    summary: `The number of open cases under a filter and of open appeals, each counted up to ${MAX_QUEUE_COUNT}`,
    access: 'moderator',
    query: queueFilterSchema,
    response: z.object({ caseCount: z.int(), appealCount: z.int() }),
  },
  'GET /moderation/reports': {
    summary: 'Open reports, oldest first, with one item for each target',
    access: 'moderator',
    query: pageQuerySchema.extend(queueFilterSchema.shape),
    response: createPageSchema(queueItemSchema),
  },
  'GET /moderation/reports/:id': {
    summary:
      "A report with its content, its context and the member's record. The view is logged",
    access: 'moderator',
    params: idParamsSchema,
    query: queueFilterSchema,
    response: reportDetailSchema,
  },
  'POST /moderation/reports/:id/resolve': {
    summary: 'Decide a report, and the other open reports on its target',
    access: 'moderator',
    params: idParamsSchema,
    body: resolutionSchema,
    response: moderationReportSchema,
  },
});
