import { z } from 'zod';
import { MEDIA_KINDS } from '../rules/media';
import { idSchema } from './common';

export const mediaKeySchema = idSchema;

export const mediaRefSchema = z
  .object({
    key: mediaKeySchema,
    kind: z.enum(MEDIA_KINDS),
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
    url: z.url(),
    previewUrl: z
      .url()
      .nullable()
      .describe('At most 1,024 px, for a full-width picture; null for video'),
    thumbnailUrl: z
      .url()
      .nullable()
      .describe('At most 400 px, for grids and avatars; null for video'),
  })
  .meta({ id: 'MediaRef' });

export type MediaRef = z.infer<typeof mediaRefSchema>;
