import { meRoutes, sessionRoutes } from '@homefolk/contract';
import { getMe } from '../../services/accounts/me';
import { revokeSessions } from '../../services/sessions/sessions';
import { defineResourceRouter } from '../resourceRouter';

const meRouter = defineResourceRouter(meRoutes, {
  'GET /me': ({ context, viewer }) => getMe(context, viewer.id),
});

const sessionRouter = defineResourceRouter(sessionRoutes, {
  'POST /auth/sign-out': async ({ context, viewer }) => {
    await revokeSessions(context, viewer.id, { onlyId: viewer.sessionId });
  },
});

export const accountsRouters = [meRouter, sessionRouter];
