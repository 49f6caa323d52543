import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  APPEAL_OUTCOMES,
  APPEAL_TEXT_LIMITS,
  PENALTIES,
  PRESET_REASONS,
} from '../../rules/moderation';
import { REPORT_TARGET_TYPES } from '../../rules/safety';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';
import { reportSchema } from './reports';

export const appealSchema = z
  .object({
    text: z.string(),
    status: z.enum(['open', ...APPEAL_OUTCOMES]),
    response: z.string().nullable().describe("The moderator's answer"),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Appeal' });

/** The fields of a decision that both the member and the moderators read. */
export const decisionFieldsSchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGET_TYPES),
  reason: z.string(),
  presetReason: z.enum(PRESET_REASONS).nullable(),
  isContentRemoved: z.boolean(),
  suspendedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
  liftedAt: timestampSchema.nullable(),
  liftReason: z.string().nullable(),
  appeal: appealSchema.nullable(),
});

export const penaltyNoticeSchema = decisionFieldsSchema
  .extend({
    kind: z.literal('penalty'),
    action: z.enum(PENALTIES),
    excerpt: z
      .string()
      .nullable()
      .describe(
        'Of a post or comment only: quoting a message or a request would identify the reporter',
      ),
  })
  .meta({ id: 'PenaltyNotice' });

export type PenaltyNotice = z.infer<typeof penaltyNoticeSchema>;

export const moderationNoticeSchema = z.discriminatedUnion('kind', [
  penaltyNoticeSchema,
  reportSchema.extend({ kind: z.literal('report_outcome') }),
]);

export type ModerationNotice = z.infer<typeof moderationNoticeSchema>;

export const noticeRoutes = defineRoutes({
  'GET /notices/:id': {
    summary: 'A penalty against the member, or the outcome of their report',
    access: 'member',
    params: idParamsSchema,
    response: moderationNoticeSchema,
  },
  'POST /notices/:id/appeal': {
    summary: 'Appeal against a penalty, once',
    access: 'session',
    params: idParamsSchema,
    body: z.object({ text: createTextSchema(APPEAL_TEXT_LIMITS) }),
    response: penaltyNoticeSchema,
  },
  'GET /me/sanction': {
    summary: 'The suspension or ban that is in force, with its appeal',
    access: 'session',
    response: z.object({ notice: penaltyNoticeSchema.nullable() }),
  },
});
