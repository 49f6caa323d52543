import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../errorCodes';
import { timestampSchema } from './common';

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string().describe('For developers; the app never shows it'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('The cause, such as too_long, by input path'),
    retryAfterSec: z.int().optional(),
    reason: z
      .string()
      .optional()
      .describe('Why the account is suspended or banned'),
    until: timestampSchema.optional().describe('When the suspension ends'),
    token: z
      .string()
      .optional()
      .describe(
        'From a refused sign-in: valid only for an appeal, export or deletion',
      ),
  })
  .meta({ id: 'Error' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
