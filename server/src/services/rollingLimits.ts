import type { ErrorCode, RateLimit } from '@homefolk/contract';
import { addMilliseconds, SECOND_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { lockKey } from '../db/advisoryLock';
import { sql } from '../db/sql';
import { computeHmac } from '../runtime/secretKeys';

/** A sliding-window limit that is stored in PostgreSQL, so it survives a restart. */
export interface RollingLimit extends RateLimit {
  name: string;
  /** The default is `rate_limited`. */
  errorCode?: ErrorCode;
  /** The input field that the error names. */
  field?: string;
}

function createLimitError(limit: RollingLimit, retryAfterMs: number): ApiError {
  const { name, maxCount, windowMs, field, errorCode = 'rate_limited' } = limit;
  return new ApiError(
    errorCode,
    `${name} is limited to ${maxCount} per ${windowMs / SECOND_MS} s`,
    {
      retryAfterSec: Math.ceil(retryAfterMs / SECOND_MS),
      fields: field ? { [field]: errorCode } : undefined,
    },
  );
}

function hashLimitKey(
  { secretKeys }: Context,
  limit: RollingLimit,
  subject: string,
): string {
  return computeHmac(secretKeys.identifierHash, `${limit.name}:${subject}`);
}

/** Returns the error of the first of `limits` that `subject` has exhausted. It holds until the transaction ends. */
export async function findLimitError(
  transaction: Context,
  subject: string,
  limits: readonly RollingLimit[],
): Promise<ApiError | undefined> {
  const now = transaction.clock.now();
  for (const limit of limits) {
    const keyHash = hashLimitKey(transaction, limit, subject);
    await lockKey(transaction, keyHash);
    const event = await transaction.db.queryOptional<{ expiresAt: Date }>(sql`
      SELECT expires_at FROM rolling_limit_events
      WHERE key_hash = ${keyHash} AND expires_at > ${now}
      ORDER BY expires_at DESC
      OFFSET ${limit.maxCount - 1} LIMIT 1`);
    if (event) {
      return createLimitError(limit, event.expiresAt.getTime() - now.getTime());
    }
  }
  return undefined;
}

/**
 * Counts one action by `subject` against each of `limits`, and throws if one is exhausted.
 * Returns the event ids for `refundRollingLimits`.
 */
export async function consumeRollingLimits(
  transaction: Context,
  subject: string,
  limits: readonly RollingLimit[],
): Promise<number[]> {
  const limitError = await findLimitError(transaction, subject, limits);
  if (limitError) {
    throw limitError;
  }
  const now = transaction.clock.now();
  const events = await transaction.db.query<{ id: number }>(sql`
    INSERT INTO rolling_limit_events (key_hash, expires_at)
    SELECT * FROM unnest(
      ${limits.map(limit => hashLimitKey(transaction, limit, subject))}::text[],
      ${limits.map(limit => addMilliseconds(now, limit.windowMs))}::timestamptz[]
    )
    RETURNING id`);
  return events.map(event => event.id);
}

export async function refundRollingLimits(
  { db }: Context,
  eventIds: readonly number[],
): Promise<void> {
  await db.execute(
    sql`DELETE FROM rolling_limit_events WHERE id = ANY (${eventIds})`,
  );
}
