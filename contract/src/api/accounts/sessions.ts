import { defineRoutes } from '../../routeDefinition';

export const sessionRoutes = defineRoutes({
  'POST /auth/sign-out': {
    summary: 'Revoke the token, with its sockets and pushes',
    access: 'session',
  },
});
