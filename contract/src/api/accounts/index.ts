import { identityRoutes } from './identities';
import { meRoutes } from './me';
import { sessionRoutes } from './sessions';
import { signInRoutes } from './signIn';

export * from './identities';
export * from './me';
export * from './profileInput';
export * from './sessions';
export * from './signIn';

export const accountsRoutes = {
  ...signInRoutes,
  ...meRoutes,
  ...identityRoutes,
  ...sessionRoutes,
};
