import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { MEDIA_KINDS } from '../../rules/media';
import { HOUR_MS } from '../../rules/time';

export const mediaRoutes = defineRoutes({
  'POST /media/uploads': {
    summary:
      'Sign an address for one upload. POST the multipart field `file` to it to get a MediaRef',
    access: 'account',
    body: z.object({ kind: z.enum(MEDIA_KINDS) }),
    response: z.object({ uploadUrl: z.url() }),
    rateLimit: { maxCount: 300, windowMs: HOUR_MS },
  },
});
