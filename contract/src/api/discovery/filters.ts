import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import {
  AGE_FILTER_LIMITS,
  ARRIVAL_YEAR_FILTER_LIMITS,
  DISTANCE_LIMITS_KM,
} from '../../rules/filters';
import {
  LANGUAGE_COUNT_LIMITS,
  LOOKING_FOR_OPTIONS,
  PROFESSION_LIMITS,
} from '../../rules/profile';
import { createNameSchema } from '../../schemas/common';
import { cultureTagsSchema, languageCodeSchema } from './referenceData';

function createIntegerSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

export const maxDistanceSchema = z.union([
  createIntegerSchema(DISTANCE_LIMITS_KM),
  z.literal('any'),
]);

const advancedFiltersSchema = z.object({
  cultureTags: cultureTagsSchema,
  arrivalYearMin: createIntegerSchema(ARRIVAL_YEAR_FILTER_LIMITS).nullable(),
  arrivalYearMax: createIntegerSchema(ARRIVAL_YEAR_FILTER_LIMITS).nullable(),
  profession: createNameSchema(PROFESSION_LIMITS).nullable(),
  recentlyActive: z.boolean(),
});

export const filterPrefsSchema = z
  .object({
    maxDistanceKm: maxDistanceSchema,
    ageMin: createIntegerSchema(AGE_FILTER_LIMITS),
    ageMax: createIntegerSchema(AGE_FILTER_LIMITS),
    languages: z.array(languageCodeSchema).max(LANGUAGE_COUNT_LIMITS.max),
    lookingFor: z
      .array(z.enum(LOOKING_FOR_OPTIONS))
      .max(LOOKING_FOR_OPTIONS.length),
    verifiedOnly: z.boolean().describe('The same value as Me.showVerifiedOnly'),
    homeCountryOnly: z.boolean(),
    advanced: advancedFiltersSchema.describe('Has no effect without premium'),
  })
  .meta({ id: 'FilterPrefs' });

const filterChangesSchema = filterPrefsSchema
  .extend({ advanced: advancedFiltersSchema.partial() })
  .partial();

export type AdvancedFilters = z.infer<typeof advancedFiltersSchema>;
export type FilterPrefs = z.infer<typeof filterPrefsSchema>;
export type FilterChanges = z.infer<typeof filterChangesSchema>;

export const filterRoutes = defineRoutes({
  'GET /me/filters': {
    summary: 'The saved Discover filters',
    access: 'member',
    response: filterPrefsSchema,
  },
  'PATCH /me/filters': {
    summary: 'Change filters. Setting an advanced filter needs premium',
    access: 'member',
    body: filterChangesSchema,
    response: filterPrefsSchema,
  },
});
