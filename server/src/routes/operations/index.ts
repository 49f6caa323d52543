import { operationsRoutes } from '@homefolk/contract';
import { sql } from '../../db/sql';
import { defineResourceRouter } from '../resourceRouter';

const healthRouter = defineResourceRouter(operationsRoutes, {
  'GET /health': async ({ context }) => {
    await context.db.execute(sql`SELECT 1`);
    return { status: 'ok' as const };
  },
  'GET /health/live': () => ({ status: 'ok' as const }),
});

export const operationsRouters = [healthRouter];
