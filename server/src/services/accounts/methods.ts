import {
  SIGN_IN_METHODS,
  type SignInMethod,
} from '@homefolk/contract/rules/signIn';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';

const GATEWAY_NAMES = {
  email: 'mail',
  phone: 'sms',
  apple: 'appleIdentity',
  google: 'googleIdentity',
} as const;

export function listSignInMethods({ gateways }: Context): SignInMethod[] {
  return SIGN_IN_METHODS.filter(method => gateways[GATEWAY_NAMES[method]]);
}

/** Returns the gateway of `method`, or throws `method_unavailable`. */
export function requireSignInGateway<Method extends SignInMethod>(
  { gateways }: Context,
  method: Method,
) {
  const gateway = gateways[GATEWAY_NAMES[method]];
  if (!gateway) {
    throw new ApiError(
      'method_unavailable',
      `The sign-in method ${method} is not set up on this server`,
    );
  }
  return gateway;
}
