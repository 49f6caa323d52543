import { z } from 'zod';
import { defineRoutes } from '../../routeDefinition';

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
  },
});
