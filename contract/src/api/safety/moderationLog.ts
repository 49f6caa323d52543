import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { MODERATION_LOG_EVENTS } from '../../rules/moderation';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';

export const moderationLogEntrySchema = z
  .object({
    id: z.int(),
    event: z.enum(MODERATION_LOG_EVENTS),
    moderatorName: z
      .string()
      .nullable()
      .describe("Null for the operator's command, and after a purge"),
    memberName: z.string().nullable().describe('Null after a purge'),
    reportId: idSchema.nullable(),
    reason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationLogEntry' });

export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;

export const moderationLogRoutes = defineRoutes({
  'GET /moderation/log': {
    summary: "Moderators' views and actions, newest first",
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationLogEntrySchema),
  },
});
