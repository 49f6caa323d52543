import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  ACCOUNT_STATUSES,
  LOOKING_FOR_OPTIONS,
  MEMBER_ROLES,
  REQUEST_POLICIES,
  VERIFICATION_STATUSES,
} from '../../rules/profile';
import {
  appLocaleSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common';
import { mediaRefSchema } from '../../schemas/mediaRef';
import { onboardingSchema, profileUpdateSchema } from './profileInput';

export const meSchema = z
  .object({
    id: idSchema,
    isOnboarded: z.boolean(),
    firstName: z.string(),
    birthDate: z.iso.date().nullable(),
    age: z.int().nullable(),
    bio: z.string(),
    homeCountry: z.string().nullable(),
    cultureTags: z.array(z.string()),
    languages: z.array(z.string()),
    lookingFor: z.array(z.enum(LOOKING_FOR_OPTIONS)),
    photos: z.array(mediaRefSchema),
    profession: z.string().nullable(),
    arrivalYear: z.int().nullable(),
    bornHere: z.boolean(),
    appLocale: appLocaleSchema,
    timeZone: z.string(),
    currentCountry: z.string().nullable(),
    city: z.string().nullable(),
    cityId: z.int().nullable(),
    locationMode: z.enum(['device', 'city_centre', 'manual']).nullable(),
    verification: z.enum(VERIFICATION_STATUSES),
    verifiedPhotoKeys: z
      .array(idSchema)
      .describe('Removing the last of these photos clears the badge'),
    privateBrowsing: z.boolean(),
    paused: z.boolean(),
    showVerifiedOnly: z.boolean(),
    requestPolicy: z.enum(REQUEST_POLICIES),
    role: z.enum(MEMBER_ROLES),
    status: z.enum(ACCOUNT_STATUSES),
    isPremium: z.boolean(),
    premiumUntil: timestampSchema.nullable(),
    boostUntil: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Me' });

export type Me = z.infer<typeof meSchema>;

export const meRoutes = defineRoutes({
  'GET /me': {
    summary: 'The signed-in member',
    access: 'account',
    response: meSchema,
  },
  'POST /me/onboarding': {
    summary: 'Create the profile. A second call is refused with conflict',
    access: 'account',
    body: onboardingSchema,
    response: meSchema,
  },
  'PATCH /me': {
    summary: 'Change profile fields and privacy controls',
    access: 'member',
    body: profileUpdateSchema,
    response: meSchema,
  },
});
