import { z } from 'zod';

export const locationInputSchema = z
  .union([
    z.object({
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
      showAtCityCentre: z
        .boolean()
        .optional()
        .describe("Omit it to keep the member's previous choice"),
    }),
    z.object({ cityId: z.int().describe('A GeoNames id') }),
  ])
  .meta({ id: 'LocationInput' });

export type LocationInput = z.infer<typeof locationInputSchema>;
