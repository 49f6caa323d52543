import { z } from 'zod';
import {
  BIO_LIMITS,
  FIRST_NAME_LIMITS,
  LANGUAGE_COUNT_LIMITS,
  LOOKING_FOR_OPTIONS,
  PHOTO_COUNT_LIMITS,
  PROFESSION_LIMITS,
  REQUEST_POLICIES,
} from '../../rules/profile';
import {
  appLocaleSchema,
  createNameSchema,
  createTextSchema,
  timeZoneSchema,
} from '../../schemas/common';
import { mediaKeySchema } from '../../schemas/mediaRef';
import { locationInputSchema } from '../discovery/locationInput';
import {
  countryCodeSchema,
  cultureTagsSchema,
  languageCodeSchema,
} from '../discovery/referenceData';

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

const profileShape = {
  firstName: createNameSchema(FIRST_NAME_LIMITS),
  birthDate: z.iso.date(),
  homeCountry: countryCodeSchema,
  cultureTags: cultureTagsSchema,
  languages: z
    .array(languageCodeSchema)
    .overwrite(removeDuplicates)
    .min(LANGUAGE_COUNT_LIMITS.min)
    .max(LANGUAGE_COUNT_LIMITS.max),
  lookingFor: z.array(z.enum(LOOKING_FOR_OPTIONS)).overwrite(removeDuplicates),
  photoKeys: z
    .array(mediaKeySchema)
    .overwrite(removeDuplicates)
    .min(PHOTO_COUNT_LIMITS.min)
    .max(PHOTO_COUNT_LIMITS.max)
    .describe('In display order; the first is the avatar'),
  bio: createTextSchema(BIO_LIMITS),
  timeZone: timeZoneSchema,
  appLocale: appLocaleSchema.optional(),
};

export const onboardingSchema = z.object({
  ...profileShape,
  location: locationInputSchema,
  acceptedTerms: z
    .literal(true)
    .describe(
      'The member accepts the community rules and the privacy notice, and consents to showing home country and culture',
    ),
  announcesJoin: z
    .boolean()
    .optional()
    .describe('Whether members nearby are told. By default, only for adults'),
});

export const profileUpdateSchema = z
  .object({
    ...profileShape,
    profession: createNameSchema({ ...PROFESSION_LIMITS, min: 0 }).nullable(),
    arrivalYear: z.int().nullable().describe('A year turns bornHere off'),
    bornHere: z.boolean().describe('True clears arrivalYear'),
    paused: z.boolean(),
    privateBrowsing: z.boolean().describe('Turning it on requires premium'),
    showVerifiedOnly: z.boolean(),
    requestPolicy: z.enum(REQUEST_POLICIES),
  })
  .partial();

export type Onboarding = z.infer<typeof onboardingSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
