import type { CodeProof } from '@homefolk/contract';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { verifyHmac } from '../../runtime/secretKeys';
import { consumeRollingLimits, findLimitError } from '../rollingLimits';
import type { CodeAddress } from './identifiers';
import type { CodeScope } from './issueCode';

const MAX_ATTEMPTS_PER_CODE = 5;
const MATCH_COUNT_AT_FAILURE_LIMIT = 2;
const MATCH_LIFETIME_MS = HOUR_MS;

const ADDRESS_FAILURE_LIMITS = [
  { name: 'hourly_address_failures', maxCount: 15, windowMs: HOUR_MS },
  { name: 'daily_address_failures', maxCount: 30, windowMs: DAY_MS },
];

interface ChallengeRow extends CodeAddress {
  codeHash: string;
}

/**
 * At its failure limit, an address needs two correct codes with one attempt each. Its owner can
 * supply them and a guesser cannot, so the limit never locks the owner out. Returns true on the second.
 */
async function recordAttemptAtLimit(
  { db, clock }: Context,
  challengeId: string,
  { identifier }: CodeAddress,
  isMatch: boolean,
): Promise<boolean> {
  await db.execute(sql`
    UPDATE code_challenges
    SET attempt_count = ${MAX_ATTEMPTS_PER_CODE}, is_matched = ${isMatch},
      expires_at = ${addMilliseconds(clock.now(), MATCH_LIFETIME_MS)}
    WHERE id = ${challengeId}`);
  const isRecentMatch = sql`identifier = ${identifier} AND is_matched AND expires_at > ${clock.now()}`;
  const usedCount = await db.execute(sql`
    DELETE FROM code_challenges
    WHERE ${isRecentMatch}
      AND (SELECT count(*) FROM code_challenges WHERE ${isRecentMatch}) >= ${MATCH_COUNT_AT_FAILURE_LIMIT}`);
  return usedCount > 0;
}

/** Returns a refusal instead of throwing it, so that the record of the attempt is committed. */
async function attemptChallenge(
  transaction: Context,
  { challengeId, code }: CodeProof,
  { purpose, userId }: CodeScope,
): Promise<CodeAddress | ApiError> {
  const { db, clock, secretKeys } = transaction;
  const challenge = await db.queryOptional<ChallengeRow>(sql`
    UPDATE code_challenges SET attempt_count = attempt_count + 1
    WHERE id = ${challengeId} AND purpose = ${purpose} AND user_id IS NOT DISTINCT FROM ${userId}
      AND expires_at > ${clock.now()} AND attempt_count < ${MAX_ATTEMPTS_PER_CODE}
    RETURNING method, identifier, code_hash`);
  if (!challenge) {
    throw new ApiError(
      'code_expired',
      'challengeId is unknown, expired, used or out of attempts',
    );
  }
  const { codeHash, ...address } = challenge;
  const { identifier } = address;
  const isMatch = verifyHmac(
    secretKeys.signInCode,
    `${challengeId}:${code}`,
    codeHash,
  );
  const limitError = await findLimitError(
    transaction,
    identifier,
    ADDRESS_FAILURE_LIMITS,
  );
  if (limitError) {
    const isProven = await recordAttemptAtLimit(
      transaction,
      challengeId,
      address,
      isMatch,
    );
    return isProven ? address : limitError;
  }
  if (!isMatch) {
    await consumeRollingLimits(transaction, identifier, ADDRESS_FAILURE_LIMITS);
    return new ApiError('invalid_code', 'code does not match challengeId');
  }
  await db.execute(sql`DELETE FROM code_challenges WHERE id = ${challengeId}`);
  return address;
}

/**
 * Uses up a code and returns the address that it proves. It creates no account. Call it outside
 * a transaction: a rollback would erase the record of a failed attempt.
 */
export async function verifyCode(
  context: Context,
  proof: CodeProof,
  scope: CodeScope,
): Promise<CodeAddress> {
  const result = await runInTransaction(context, transaction =>
    attemptChallenge(transaction, proof, scope),
  );
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
