import { createHash, type KeyObject } from 'node:crypto';
import type { AppleProof } from '@homefolk/contract';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import {
  createIdTokenVerifier,
  PROVIDER_TIMEOUT_MS,
  toEpochSeconds,
  toProviderAccount,
  type IdTokenClaims,
  type ProviderAccount,
} from './idToken';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const APPLE_MAILBOX = /@(icloud|me|mac)\.com$/;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

/** A member's authorization of the app, which account deletion must revoke. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** Each method rejects if Apple cannot be reached. */
export interface AppleIdentityGateway {
  /** Resolves to undefined for an invalid token, nonce or authorization code. */
  verifyProof(
    proof: AppleProof,
    now: Date,
  ): Promise<(ProviderAccount & AppleGrant) | undefined>;
  revokeGrant(grant: AppleGrant, now: Date): Promise<void>;
}

export interface AppleIdentityOptions {
  apiOrigin: string;
  /** The bundle id for iOS, and the Services id for Android. */
  clientIds: string[];
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Apple hosts only its own mailboxes. Any other address may have changed owner since Apple verified it. */
function isEmailAuthoritative(claims: IdTokenClaims): boolean {
  return claims.email_verified && APPLE_MAILBOX.test(claims.email ?? '');
}

export function createAppleIdentityGateway({
  apiOrigin,
  clientIds,
  teamId,
  keyId,
  privateKey,
}: AppleIdentityOptions): AppleIdentityGateway {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: `${apiOrigin}/auth/keys`,
    issuers: [APPLE_ISSUER],
    clientIds,
  });

  function postForm(
    path: string,
    fields: { client_id: string } & Record<string, string>,
    now: Date,
  ): Promise<Response> {
    const clientSecret = jwt.sign({ iat: toEpochSeconds(now) }, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: fields.client_id,
      audience: APPLE_ISSUER,
      expiresIn: '5m',
    });
    return fetch(`${apiOrigin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_secret: clientSecret }),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
  }

  /** Returns the refresh token, or undefined if `authorizationCode` is expired or used. */
  async function exchangeCode(
    { authorizationCode, redirectUri }: AppleProof,
    clientId: string,
    now: Date,
  ) {
    const fields = {
      client_id: clientId,
      grant_type: 'authorization_code',
      code: authorizationCode,
      ...(redirectUri && { redirect_uri: redirectUri }),
    };
    const response = await postForm('/auth/token', fields, now);
    const body: unknown = await response.json();
    return invalidGrantSchema.safeParse(body).success
      ? undefined
      : tokenResponseSchema.parse(body).refresh_token;
  }

  return {
    async verifyProof(proof, now) {
      const claims = await verifyIdToken(proof.idToken, now);
      const nonceHash = createHash('sha256').update(proof.nonce).digest('hex');
      if (claims?.nonce !== nonceHash) {
        return undefined;
      }
      const account = toProviderAccount(claims, isEmailAuthoritative(claims));
      const refreshToken = await exchangeCode(proof, account.clientId, now);
      return refreshToken ? { ...account, refreshToken } : undefined;
    },

    async revokeGrant({ clientId, refreshToken }, now) {
      const response = await postForm(
        '/auth/revoke',
        {
          client_id: clientId,
          token: refreshToken,
          token_type_hint: 'refresh_token',
        },
        now,
      );
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `Apple's /auth/revoke responded with status ${response.status}`,
        );
      }
    },
  };
}
