import { z } from 'zod';
import { idSchema } from './common';

/** How a member appears beside their content and in lists. */
export const memberSummarySchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    avatarUrl: z.url().nullable(),
    isVerified: z.boolean(),
    canOpenProfile: z
      .boolean()
      .describe('False for a hidden member seen by a stranger'),
  })
  .meta({ id: 'MemberSummary' });

export type MemberSummary = z.infer<typeof memberSummarySchema>;
