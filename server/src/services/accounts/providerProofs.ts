import { createHash } from 'node:crypto';
import type { AppleProof, GoogleProof } from '@homefolk/contract';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import type { ProviderAccount } from '../../gateways/signIn/idToken';
import type { VerifiedIdentity } from './identities';
import { requireSignInGateway } from './methods';

/** Returns false if `idToken` was used before. */
async function recordTokenUse(
  { db }: Context,
  idToken: string,
  expiresAt: Date,
): Promise<boolean> {
  // One signature has several base64url encodings, so only the signed content identifies a token.
  const signedContent = idToken.slice(0, idToken.lastIndexOf('.'));
  const tokenHash = createHash('sha256').update(signedContent).digest('hex');
  const insertedCount = await db.execute(sql`
    INSERT INTO used_id_tokens (token_hash, expires_at) VALUES (${tokenHash}, ${expiresAt})
    ON CONFLICT DO NOTHING`);
  return insertedCount === 1;
}

/** Returns the result of a gateway's `verification`, at most once for each `idToken`. */
async function redeemIdToken<Account extends ProviderAccount>(
  context: Context,
  idToken: string,
  verification: Promise<Account | undefined>,
): Promise<Account> {
  const account = await verification.catch((error: unknown) => {
    context.logger.warn({ error }, 'identity provider request failed');
    throw new ApiError('unavailable', 'The identity provider is unavailable');
  });
  if (
    !account ||
    !(await recordTokenUse(context, idToken, account.tokenExpiresAt))
  ) {
    throw new ApiError(
      'invalid_identity_token',
      'idToken is invalid, expired, used or issued for another app',
    );
  }
  return account;
}

export async function verifyAppleProof(
  context: Context,
  proof: AppleProof,
): Promise<VerifiedIdentity> {
  const gateway = requireSignInGateway(context, 'apple');
  const { subject, email, clientId, refreshToken } = await redeemIdToken(
    context,
    proof.idToken,
    gateway.verifyProof(proof, context.clock.now()),
  );
  return {
    method: 'apple',
    identifier: subject,
    authoritativeEmail: email,
    appleGrant: { clientId, refreshToken },
  };
}

export async function verifyGoogleProof(
  context: Context,
  proof: GoogleProof,
): Promise<VerifiedIdentity> {
  const gateway = requireSignInGateway(context, 'google');
  const { subject, email } = await redeemIdToken(
    context,
    proof.idToken,
    gateway.verifyProof(proof, context.clock.now()),
  );
  return { method: 'google', identifier: subject, authoritativeEmail: email };
}
