import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  CODE_LENGTH,
  extractDigits,
  isValidEmail,
  normalizeEmail,
  SIGN_IN_METHODS,
} from '../../rules/signIn';
import { HOUR_MS } from '../../rules/time';
import {
  appLocaleSchema,
  createNameSchema,
  createTokenSchema,
  idSchema,
} from '../../schemas/common';
import { meSchema } from './me';

/** Generous, because a hostel or a mobile carrier puts many people behind one network address. */
const NETWORK_RATE_LIMIT = { maxCount: 1000, windowMs: HOUR_MS };

export const emailSchema = z
  .string()
  .max(512, { abort: true })
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'invalid_email');

export const codeRequestSchema = z
  .object({
    email: emailSchema.optional(),
    phone: z.string().max(64).optional(),
    phoneCountry: z
      .string()
      .length(2)
      .optional()
      .describe('The country of a phone number that has no calling code'),
    locale: appLocaleSchema
      .optional()
      .describe('The language of the mail or SMS'),
  })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    'exactly one of email and phone is required',
  );

export const challengeSchema = z.object({ challengeId: idSchema });

export const codeProofSchema = challengeSchema.extend({
  code: z
    .string()
    .max(64, { abort: true })
    .overwrite(extractDigits)
    .length(CODE_LENGTH),
});

export const googleProofSchema = z.object({ idToken: createTokenSchema(8192) });

export const appleProofSchema = googleProofSchema.extend({
  nonce: createTokenSchema(256).describe('The raw nonce, before hashing'),
  authorizationCode: createTokenSchema(1024),
  redirectUri: createTokenSchema(1024)
    .optional()
    .describe("The redirect_uri of Apple's web flow, on Android"),
});

const deviceShape = {
  deviceName: createNameSchema({ min: 0, max: 80 }).optional(),
};

const signInResultSchema = z.object({ token: z.string(), me: meSchema });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeProof = z.infer<typeof codeProofSchema>;
export type GoogleProof = z.infer<typeof googleProofSchema>;
export type AppleProof = z.infer<typeof appleProofSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

export const signInRoutes = defineRoutes({
  'GET /auth/methods': {
    summary: 'The sign-in methods that this server has set up',
    access: 'public',
    response: z.object({ methods: z.array(z.enum(SIGN_IN_METHODS)) }),
  },
  'POST /auth/code': {
    summary: 'Send a one-time code, whether or not the account exists',
    access: 'public',
    body: codeRequestSchema,
    response: challengeSchema,
    rateLimit: NETWORK_RATE_LIMIT,
  },
  'POST /auth/verify': {
    summary: 'Sign in or sign up with a one-time code',
    access: 'public',
    body: codeProofSchema.extend(deviceShape),
    response: signInResultSchema,
    rateLimit: NETWORK_RATE_LIMIT,
  },
  'POST /auth/apple': {
    summary: 'Sign in or sign up with an Apple ID token',
    access: 'public',
    body: appleProofSchema.extend(deviceShape),
    response: signInResultSchema,
    rateLimit: NETWORK_RATE_LIMIT,
  },
  'POST /auth/google': {
    summary: 'Sign in or sign up with a Google ID token',
    access: 'public',
    body: googleProofSchema.extend(deviceShape),
    response: signInResultSchema,
    rateLimit: NETWORK_RATE_LIMIT,
  },
});
