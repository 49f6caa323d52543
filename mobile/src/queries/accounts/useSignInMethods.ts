import type { SignInMethod } from '@homefolk/contract/rules/signIn';
import { useRouteQuery } from '..';
import { useDevice } from '../../device';

/** Returns the methods that both the server and this phone support. */
export function useSignInMethods() {
  const { appleSignIn, googleSignIn } = useDevice();
  const query = useRouteQuery({ resource: 'me', route: 'GET /auth/methods' });
  const isSupported: Record<SignInMethod, boolean> = {
    email: true,
    phone: true,
    apple: appleSignIn !== undefined,
    google: googleSignIn !== undefined,
  };
  // Every server has e-mail, so it is offered before the list arrives.
  const serverMethods: SignInMethod[] = query.data?.methods ?? ['email'];
  return {
    query,
    methods: serverMethods.filter(method => isSupported[method]),
  };
}
