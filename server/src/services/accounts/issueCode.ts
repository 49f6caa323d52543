import { randomInt, randomUUID } from 'node:crypto';
import type { CodeRequest } from '@homefolk/contract';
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
import { computeHmac } from '../../runtime/secretKeys';
import {
  consumeRollingLimits,
  findLimitError,
  refundRollingLimits,
} from '../rollingLimits';
import { deliverCode, type CodePurpose } from './codeDelivery';
import { resolveFallbackAddress } from './fallbackAddress';
import { toCodeAddress, type CodeAddress } from './identifiers';
import { requireSignInGateway } from './methods';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** For one address from one network address. They are below the address's own limit, which its owner needs. */
const REQUESTER_CODE_LIMITS = [
  { name: 'hourly_requester_codes', maxCount: 10, windowMs: HOUR_MS },
  { name: 'daily_requester_codes', maxCount: 30, windowMs: DAY_MS },
];
const ADDRESS_CODE_LIMITS = [
  { name: 'hourly_address_codes', maxCount: 30, windowMs: HOUR_MS },
];
/** Stops one network address from using up `SMS_PER_DAY` for everyone. */
const NETWORK_SMS_LIMITS = [
  { name: 'daily_network_sms', maxCount: 100, windowMs: DAY_MS },
];

/** A code is valid only in the scope for which it was issued. */
export interface CodeScope {
  purpose: CodePurpose;
  /** The signed-in member, for `add_identity`. */
  userId?: string;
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

/** `isLastCode` is true if a limit allows this requester no further code. */
async function consumeCodeLimits(
  transaction: Context,
  { identifier }: CodeAddress,
  networkAddress: string,
): Promise<{ eventIds: number[]; isLastCode: boolean }> {
  const limitsBySubject = [
    [`${identifier} ${networkAddress}`, REQUESTER_CODE_LIMITS],
    [identifier, ADDRESS_CODE_LIMITS],
  ] as const;
  const eventIds: number[] = [];
  let isLastCode = false;
  for (const [subject, limits] of limitsBySubject) {
    eventIds.push(
      ...(await consumeRollingLimits(transaction, subject, limits)),
    );
    if (await findLimitError(transaction, subject, limits)) {
      isLastCode = true;
    }
  }
  return { eventIds, isLastCode };
}

/** Sends a one-time code. It reads no account, so neither the reply nor its timing reveals one. */
export async function issueCode(
  context: Context,
  request: CodeRequest,
  { purpose, userId, networkAddress }: CodeScope & { networkAddress: string },
): Promise<{ challengeId: string }> {
  const typedAddress = toCodeAddress(request);
  const address = resolveFallbackAddress(context, typedAddress);
  requireSignInGateway(context, address.method);
  const challengeId = randomUUID();
  const code = generateCode();

  const { eventIds, isLastCode } = await runInTransaction(
    context,
    async transaction => {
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
      return consumeCodeLimits(transaction, typedAddress, networkAddress);
    },
  );

  try {
    const locale = request.locale ?? DEFAULT_LOCALE;
    await deliverCode(context, address, { code, purpose, locale, isLastCode });
  } catch (error) {
    context.logger.warn({ error }, `${address.method} code delivery failed`);
    // Retries during an outage must not lock the address out after it.
    await refundRollingLimits(context, eventIds);
    throw new ApiError('delivery_failed', 'The code could not be sent');
  }
  return { challengeId };
}
