import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { VERIFICATION_STATUSES } from '../../rules/profile';
import { DAY_MS } from '../../rules/time';
import { POSE_CODES, REJECTION_REASONS } from '../../rules/verification';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../schemas/common';
import { mediaKeySchema, mediaRefSchema } from '../../schemas/mediaRef';

const verificationStateSchema = z.object({
  status: z.enum(VERIFICATION_STATUSES),
  reason: z.enum(REJECTION_REASONS).nullable(),
});

const verificationSummarySchema = z.object({
  id: idSchema,
  firstName: z.string(),
  createdAt: timestampSchema,
});

const verificationCaseSchema = verificationSummarySchema.extend({
  poseCode: z.enum(POSE_CODES),
  selfie: mediaRefSchema,
  photos: z
    .array(mediaRefSchema)
    .describe('The profile photos that an approval verifies'),
});

const verificationDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({
    status: z.literal('rejected'),
    reason: z.enum(REJECTION_REASONS),
  }),
]);

export type VerificationState = z.infer<typeof verificationStateSchema>;
export type VerificationSummary = z.infer<typeof verificationSummarySchema>;
export type VerificationCase = z.infer<typeof verificationCaseSchema>;
export type VerificationDecision = z.infer<typeof verificationDecisionSchema>;

export const verificationRoutes = defineRoutes({
  'GET /verification': {
    summary: "The member's verification status",
    access: 'member',
    response: verificationStateSchema,
  },
  'POST /verification/pose': {
    summary: 'Get the pose to copy. It stays the same for 15 minutes',
    access: 'member',
    body: z.object({ isHandsFree: z.boolean().default(false) }),
    response: z.object({ poseCode: z.enum(POSE_CODES) }),
  },
  'POST /verification': {
    summary: 'Submit an uploaded selfie for review',
    access: 'member',
    body: z.object({ selfieKey: mediaKeySchema, poseCode: z.enum(POSE_CODES) }),
    response: verificationStateSchema,
    rateLimit: { maxCount: 20, windowMs: DAY_MS },
  },
  'GET /moderation/verifications': {
    summary: 'List pending verification requests, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(verificationSummarySchema),
  },
  'GET /moderation/verifications/:id': {
    summary: 'Open a selfie beside the profile photos. The view is logged',
    access: 'moderator',
    params: idParamsSchema,
    response: verificationCaseSchema,
  },
  'POST /moderation/verifications/:id/resolve': {
    summary: 'Approve or reject a request, and delete its selfie',
    access: 'moderator',
    params: idParamsSchema,
    body: verificationDecisionSchema,
    response: z.object({ nextId: idSchema.nullable() }),
  },
});
