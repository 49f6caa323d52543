import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { DISTANCE_BANDS } from '../../rules/distance';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
} from '../../schemas/common';
import { maxDistanceSchema } from './filters';

export const distanceBandSchema = z.enum(DISTANCE_BANDS);

const discoverCardSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    age: z.int(),
    photoUrl: z.url().nullable(),
    distanceBand: distanceBandSchema,
    currentCountry: z.string(),
    languages: z.array(z.string()),
    isVerified: z.boolean(),
    isBoosted: z.boolean(),
  })
  .meta({ id: 'DiscoverCard' });

export type DiscoverCard = z.infer<typeof discoverCardSchema>;

export const discoverRoutes = defineRoutes({
  'GET /discover': {
    summary:
      'Members of the community who match the saved filters: by band, then boosted first, then nearest',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(discoverCardSchema),
  },
  'GET /discover/wider-distance': {
    summary:
      'The distance filter that reaches the next band with a match, or null if there is none',
    access: 'member',
    response: z.object({ maxDistanceKm: maxDistanceSchema.nullable() }),
  },
});
