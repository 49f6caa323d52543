import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';
import { MINUTE_MS } from '../../rules/time';

const healthSchema = z.object({ status: z.literal('ok') });

export const operationsRoutes = defineRoutes({
  'GET /health': {
    summary:
      'Readiness: the server is accepting requests and the database responds',
    access: 'public',
    response: healthSchema,
  },
  'GET /health/live': {
    summary: 'Liveness: the process responds',
    access: 'public',
    response: healthSchema,
    // Every phone polls this to detect its network, and a carrier puts thousands behind one address.
    rateLimit: { maxCount: 1_000_000, windowMs: MINUTE_MS },
  },
});
