import type { GoogleProof } from '@homefolk/contract';
import {
  createIdTokenVerifier,
  toProviderAccount,
  type IdTokenClaims,
  type ProviderAccount,
} from './idToken';

export interface GoogleIdentityGateway {
  /** Resolves to undefined for an invalid token, and rejects if Google cannot be reached. */
  verifyProof(
    proof: GoogleProof,
    now: Date,
  ): Promise<ProviderAccount | undefined>;
}

/** Google hosts Gmail and Workspace (`hd`) mailboxes. Any other address may have changed owner. */
function isEmailAuthoritative(claims: IdTokenClaims): boolean {
  const isGmail = claims.email?.endsWith('@gmail.com') ?? false;
  return isGmail || (claims.email_verified && claims.hd !== undefined);
}

export function createGoogleIdentityGateway({
  apiOrigin,
  clientIds,
}: {
  apiOrigin: string;
  clientIds: string[];
}): GoogleIdentityGateway {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: `${apiOrigin}/oauth2/v3/certs`,
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds,
  });
  return {
    async verifyProof({ idToken }, now) {
      const claims = await verifyIdToken(idToken, now);
      return claims && toProviderAccount(claims, isEmailAuthoritative(claims));
    },
  };
}
