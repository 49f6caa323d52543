import { SECOND_MS } from '@homefolk/contract/rules/time';
import jwt from 'jsonwebtoken';
import jwksRsa from 'jwks-rsa';
import { z } from 'zod';

export const PROVIDER_TIMEOUT_MS = 6 * SECOND_MS;

const headerSchema = z.object({ kid: z.string().min(1) });

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or a string, including "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  hd: z.string().optional(),
});

export type IdTokenClaims = z.output<typeof claimsSchema>;

/** What a valid ID token proves. */
export interface ProviderAccount {
  subject: string;
  clientId: string;
  tokenExpiresAt: Date;
  /** Present only where the provider is authoritative for the address. */
  email?: string;
}

export interface IdTokenOptions {
  keysUrl: string;
  issuers: [string, ...string[]];
  clientIds: string[];
}

export function toEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / SECOND_MS);
}

export function toProviderAccount(
  claims: IdTokenClaims,
  isEmailAuthoritative: boolean,
): ProviderAccount {
  return {
    subject: claims.sub,
    clientId: claims.aud,
    tokenExpiresAt: new Date(claims.exp * SECOND_MS),
    email: isEmailAuthoritative ? claims.email : undefined,
  };
}

function isInvalidTokenError(error: unknown): boolean {
  return (
    error instanceof jwt.JsonWebTokenError ||
    error instanceof jwksRsa.SigningKeyNotFoundError ||
    error instanceof z.ZodError ||
    error instanceof SyntaxError
  );
}

/** The verifier resolves to undefined for an invalid token, and rejects if the keys cannot be fetched. */
export function createIdTokenVerifier({
  keysUrl,
  issuers,
  clientIds,
}: IdTokenOptions) {
  const keyClient = jwksRsa({
    jwksUri: keysUrl,
    timeout: PROVIDER_TIMEOUT_MS,
    // Each unknown key id causes a fetch, so forged tokens could otherwise flood the provider.
    rateLimit: true,
    jwksRequestsPerMinute: 60,
  });

  return async function verifyIdToken(
    idToken: string,
    now: Date,
  ): Promise<IdTokenClaims | undefined> {
    try {
      const { kid } = headerSchema.parse(
        jwt.decode(idToken, { complete: true })?.header,
      );
      const key = await keyClient.getSigningKey(kid);
      const claims = claimsSchema.parse(
        jwt.verify(idToken, key.getPublicKey(), {
          algorithms: ['RS256'],
          issuer: issuers,
          clockTimestamp: toEpochSeconds(now),
        }),
      );
      return clientIds.includes(claims.aud) ? claims : undefined;
    } catch (error) {
      if (isInvalidTokenError(error)) {
        return undefined;
      }
      throw error;
    }
  };
}
