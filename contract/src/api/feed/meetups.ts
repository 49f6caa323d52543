import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  GUEST_STATUSES,
  MEETUP_GUEST_LIMITS,
  MEETUP_PLACE_LIMITS,
  MEETUP_SCOPES,
  MEETUP_TITLE_LIMITS,
} from '../../rules/feed';
import { HOUR_MS } from '../../rules/time';
import {
  createNameSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timeZoneSchema,
} from '../../schemas/common';
import { memberSummarySchema } from '../../schemas/memberSummary';
import { postSchema } from './postSchema';

export const meetupInputSchema = z.object({
  title: createNameSchema(MEETUP_TITLE_LIMITS),
  startsAt: timestampInputSchema,
  timeZone: timeZoneSchema,
  place: createTextSchema(MEETUP_PLACE_LIMITS),
  limit: z
    .int()
    .min(MEETUP_GUEST_LIMITS.min)
    .max(MEETUP_GUEST_LIMITS.max)
    .nullish(),
  approveGuests: z.boolean().default(true),
});

export type MeetupInput = z.infer<typeof meetupInputSchema>;

export const meetupRoutes = defineRoutes({
  'GET /meetups': {
    summary: 'Upcoming meetups, soonest first',
    access: 'member',
    query: pageQuerySchema.extend({
      scope: z.enum(MEETUP_SCOPES).default('nearby'),
    }),
    response: createPageSchema(postSchema),
  },
  'PUT /posts/:id/going': {
    summary: 'Join a meetup, or ask to if its host approves guests',
    access: 'member',
    params: idParamsSchema,
    response: postSchema,
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
  },
  'DELETE /posts/:id/going': {
    summary: 'Leave a meetup, or withdraw a request to join it',
    access: 'member',
    params: idParamsSchema,
  },
  'GET /posts/:id/guests': {
    summary: 'Guests, for host and guests; other statuses for the host only',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      status: z.enum(GUEST_STATUSES).default('going'),
    }),
    response: createPageSchema(memberSummarySchema),
  },
  'PUT /posts/:id/guests/:userId': {
    summary: 'As the host, approve, decline or remove a guest',
    access: 'member',
    params: idParamsSchema.extend({ userId: idSchema }),
    body: z.object({ status: z.enum(['going', 'declined']) }),
    response: postSchema,
  },
  'POST /posts/:id/cancel': {
    summary: 'As the host, cancel a meetup and notify its guests',
    access: 'member',
    params: idParamsSchema,
    response: postSchema,
  },
});
