import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { SIGN_IN_METHODS } from '../../rules/signIn';
import { HOUR_MS } from '../../rules/time';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';
import {
  appleProofSchema,
  challengeSchema,
  codeProofSchema,
  codeRequestSchema,
  googleProofSchema,
} from './signIn';

export const identitySchema = z
  .object({
    id: idSchema,
    method: z.enum(SIGN_IN_METHODS),
    address: z
      .string()
      .nullable()
      .describe('The e-mail address or phone number; null for a provider'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Identity' });

export type Identity = z.infer<typeof identitySchema>;

export const identityRoutes = defineRoutes({
  'GET /me/identities': {
    summary: "The member's ways to sign in",
    access: 'account',
    response: createPageSchema(identitySchema),
  },
  'POST /me/identities/code': {
    summary: 'Send a one-time code to an address that the member is adding',
    access: 'account',
    body: codeRequestSchema,
    response: challengeSchema,
    rateLimit: { maxCount: 20, windowMs: HOUR_MS },
  },
  'POST /me/identities/verify': {
    summary: 'Add an e-mail address or phone number with its one-time code',
    access: 'account',
    body: codeProofSchema,
  },
  'POST /me/identities/apple': {
    summary: 'Add an Apple account',
    access: 'account',
    body: appleProofSchema,
  },
  'POST /me/identities/google': {
    summary: 'Add a Google account',
    access: 'account',
    body: googleProofSchema,
  },
  'DELETE /me/identities/:id': {
    summary: 'Remove a way to sign in, unless it is the only one',
    access: 'account',
    params: idParamsSchema,
  },
});
