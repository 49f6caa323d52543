import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { LOOKING_FOR_OPTIONS } from '../../rules/profile';
import { HOUR_MS } from '../../rules/time';
import { idParamsSchema, idSchema } from '../../schemas/common';
import { mediaRefSchema } from '../../schemas/mediaRef';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { distanceBandSchema } from '../discovery';

/** What the viewer can do next with a member. */
export const relationshipSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['self', 'none']) }),
  z.object({ state: z.literal('connected'), chatChannelId: idSchema }),
  z.object({
    state: z.enum(['incoming', 'outgoing']),
    requestId: idSchema,
    note: z.string(),
  }),
  z.object({
    state: z.literal('restricted'),
    reason: z.enum(['nobody', 'verified_only', 'too_soon']),
  }),
]);

export type Relationship = z.infer<typeof relationshipSchema>;

export const memberProfileSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    age: z.int(),
    bio: z.string(),
    homeCountry: z.string(),
    currentCountry: z.string().nullable(),
    cultureTags: z.array(z.string()),
    languages: z.array(z.string()),
    lookingFor: z.array(z.enum(LOOKING_FOR_OPTIONS)),
    photos: z.array(mediaRefSchema),
    profession: z.string().nullable(),
    arrivalYear: z.int().nullable(),
    bornHere: z.boolean(),
    isVerified: z.boolean(),
    distanceBand: distanceBandSchema.nullable(),
    mutualConnectionCount: z.int(),
    mutualConnections: z
      .array(memberSummarySchema)
      .describe('The first few of mutualConnectionCount'),
    relationship: relationshipSchema,
  })
  .meta({ id: 'MemberProfile' });

export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const memberProfileRoutes = defineRoutes({
  'GET /users/:id': {
    summary: "A member's profile",
    access: 'member',
    params: idParamsSchema,
    response: memberProfileSchema,
    rateLimit: { maxCount: 1000, windowMs: HOUR_MS },
  },
});
