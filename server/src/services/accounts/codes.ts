import { randomInt, randomUUID } from 'node:crypto';
import type { CodeProof, CodeRequest } from '@homefolk/contract';
import { DEFAULT_LOCALE } from '@homefolk/contract/rules/locales';
import { CODE_LENGTH } from '@homefolk/contract/rules/signIn';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { computeHmac, verifyHmac } from '../../runtime/secretKeys';
import { deliverCode, type CodePurpose } from './codeDelivery';
import { toCodeAddress, type CodeAddress } from './identifiers';
import { requireSignInGateway } from './methods';
import { consumeRollingLimits, refundRollingLimits } from './rollingLimits';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const ADDRESS_CODE_LIMITS = [
  { name: 'hourly_address_codes', maxCount: 10, windowMs: HOUR_MS },
  { name: 'daily_address_codes', maxCount: 30, windowMs: DAY_MS },
];
const ADDRESS_FAILURE_LIMITS = [
  { name: 'hourly_address_failures', maxCount: 15, windowMs: HOUR_MS },
  { name: 'daily_address_failures', maxCount: 30, windowMs: DAY_MS },
];
/** Stops one network address from using up `SMS_PER_DAY` for everyone. */
const NETWORK_SMS_LIMITS = [
  { name: 'daily_network_sms', maxCount: 100, windowMs: DAY_MS },
];

/** A code is valid only in the scope for which it was issued. */
interface CodeScope {
  purpose: CodePurpose;
  /** The signed-in member, for `add_identity`. */
  userId?: string;
}

interface ChallengeRow extends CodeAddress {
  codeHash: string;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

async function consumeSmsLimits(
  transaction: Context,
  networkAddress: string,
): Promise<void> {
  const maxCount = transaction.settings.SMS_PER_DAY;
  await consumeRollingLimits(transaction, networkAddress, NETWORK_SMS_LIMITS);
  await consumeRollingLimits(transaction, 'server', [
    { name: 'daily_sms', maxCount, windowMs: DAY_MS },
  ]);
}

/** Sends a one-time code. It reads no account, so neither the reply nor its timing reveals one. */
export async function issueCode(
  context: Context,
  request: CodeRequest,
  { purpose, userId, networkAddress }: CodeScope & { networkAddress: string },
): Promise<{ challengeId: string }> {
  const address = toCodeAddress(request);
  requireSignInGateway(context, address.method);
  const challengeId = randomUUID();
  const code = generateCode();

  const addressEventIds = await runInTransaction(context, async transaction => {
    const { db, clock, secretKeys } = transaction;
    if (address.method === 'phone') {
      await consumeSmsLimits(transaction, networkAddress);
    }
    await db.execute(sql`
      INSERT INTO code_challenges (id, purpose, user_id, method, identifier, code_hash, expires_at)
      VALUES (
        ${challengeId}, ${purpose}, ${userId}, ${address.method}, ${address.identifier},
        ${computeHmac(secretKeys.signInCode, `${challengeId}:${code}`)},
        ${addMilliseconds(clock.now(), CODE_LIFETIME_MS)}
      )`);
    return consumeRollingLimits(
      transaction,
      address.identifier,
      ADDRESS_CODE_LIMITS,
    );
  });

  try {
    const locale = request.locale ?? DEFAULT_LOCALE;
    await deliverCode(context, address, { code, purpose, locale });
  } catch (error) {
    context.logger.warn({ error }, `${address.method} code delivery failed`);
    // Retries during an outage must not lock the address out after it.
    await refundRollingLimits(context, addressEventIds);
    throw new ApiError('delivery_failed', 'The code could not be sent');
  }
  return { challengeId };
}

/** Returns the challenge's address if `code` matches. Otherwise it records the failure. */
async function attemptChallenge(
  transaction: Context,
  { challengeId, code }: CodeProof,
  { purpose, userId }: CodeScope,
): Promise<CodeAddress | undefined> {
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
  // The attempt counts as a failure first, so that an exhausted limit also refuses a correct guess.
  const failureEventIds = await consumeRollingLimits(
    transaction,
    address.identifier,
    ADDRESS_FAILURE_LIMITS,
  );
  if (!verifyHmac(secretKeys.signInCode, `${challengeId}:${code}`, codeHash)) {
    return undefined;
  }
  await refundRollingLimits(transaction, failureEventIds);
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
  const address = await runInTransaction(context, transaction =>
    attemptChallenge(transaction, proof, scope),
  );
  if (!address) {
    throw new ApiError('invalid_code', 'code does not match challengeId');
  }
  return address;
}
