import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  REPORT_COMMENT_LIMITS,
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
} from '../../rules/safety';
import { HOUR_MS } from '../../rules/time';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';

export const reportInputSchema = z.object({
  targetType: z
    .enum([...REPORT_TARGET_TYPES, 'channel'])
    .describe(
      "A direct channel stands for its other member's latest message, or for that member if they sent none",
    ),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: createTextSchema(REPORT_COMMENT_LIMITS).default(''),
  alsoBlock: z
    .boolean()
    .default(false)
    .describe('Also block the author. Ignored for a group'),
});

export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = z
  .object({
    id: idSchema,
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
    comment: z.string(),
    status: z.enum(REPORT_STATUSES),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });

export type Report = z.infer<typeof reportSchema>;

export const reportRoutes = defineRoutes({
  'POST /reports': {
    summary:
      "Report a member or their content, and hide that member's content from the reporter",
    access: 'member',
    body: reportInputSchema,
    response: reportSchema,
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
  },
});
