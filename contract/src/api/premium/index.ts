import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { ENTITLEMENT_STATES, STORES } from '../../rules/premium';
import { HOUR_MS, MINUTE_MS } from '../../rules/time';
import { createTokenSchema, timestampSchema } from '../../schemas/common';
import { meSchema } from '../accounts';

const premiumStatusSchema = z.object({
  stores: z
    .array(z.enum(STORES))
    .describe('The stores whose receipts this server can check'),
  entitlement: z
    .object({
      productId: z.string(),
      store: z.enum(STORES),
      state: z.enum(ENTITLEMENT_STATES),
      expiresAt: timestampSchema,
    })
    .nullable(),
});

export type PremiumStatus = z.infer<typeof premiumStatusSchema>;

export const premiumRoutes = defineRoutes({
  'GET /premium': {
    summary: "The member's current or most recent entitlement",
    access: 'member',
    response: premiumStatusSchema,
  },
  'POST /premium/receipts': {
    summary:
      "Redeem Apple's signed transaction or Google's purchase token. Idempotent",
    access: 'member',
    body: z.object({
      store: z.enum(STORES),
      receipt: createTokenSchema(16_384),
    }),
    response: meSchema,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  },
  'POST /premium/boost': {
    summary: "Start this week's 24-hour boost",
    access: 'member',
    response: meSchema,
  },
  'POST /premium/apple-notifications': {
    summary: 'Receive an App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: createTokenSchema(65_536) }),
    rateLimit: { maxCount: 1200, windowMs: MINUTE_MS },
  },
});
