import { sessionRoutes } from '@homefolk/contract';
import { listDeviceSessions } from '../../services/accounts/deviceSessions';
import { revokeSessions } from '../../services/sessions/sessions';
import { defineResourceRouter } from '../resourceRouter';

export const sessionRouter = defineResourceRouter(sessionRoutes, {
  'POST /auth/sign-out': async ({ context, viewer }) => {
    await revokeSessions(context, viewer.id, { onlyId: viewer.sessionId });
  },
  'GET /me/sessions': async ({ context, viewer }) => ({
    items: await listDeviceSessions(context, viewer),
    nextCursor: null,
  }),
  'DELETE /me/sessions': async ({ context, viewer }) => {
    await revokeSessions(context, viewer.id, { exceptId: viewer.sessionId });
  },
  'DELETE /me/sessions/:id': async ({ context, viewer, params }) => {
    await revokeSessions(context, viewer.id, { onlyId: params.id });
  },
});
