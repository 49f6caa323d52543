import jwt from 'jsonwebtoken';
import type { Context } from '../../context';

/** The token has no expiry of its own: it is valid for as long as its session row exists. */
export function signSessionToken(
  { secretKeys }: Context,
  sessionId: string,
): string {
  return jwt.sign({}, secretKeys.sessionToken, {
    jwtid: sessionId,
    noTimestamp: true,
  });
}

/** Returns the session id in `token`, or undefined if the signature is invalid. */
export function verifySessionToken(
  { secretKeys }: Context,
  token: string,
): string | undefined {
  try {
    const claims = jwt.verify(token, secretKeys.sessionToken, {
      algorithms: ['HS256'],
    });
    return typeof claims === 'string' ? undefined : claims.jti;
  } catch {
    return undefined;
  }
}
