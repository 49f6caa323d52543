import { identityRouter } from './identityRouter';
import { meRouter } from './meRouter';
import { sessionRouter } from './sessionRouter';
import { signInRouter } from './signInRouter';

export const accountsRouters = [
  signInRouter,
  meRouter,
  identityRouter,
  sessionRouter,
];
