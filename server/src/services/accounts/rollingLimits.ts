import type { ErrorCode, RateLimit } from '@homefolk/contract';
import { addMilliseconds, SECOND_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { computeHmac } from '../../runtime/secretKeys';

/** A sliding-window limit that is stored in PostgreSQL, so it survives a restart. */
export interface RollingLimit extends RateLimit {
  name: string;
  /** The default is `rate_limited`. */
  errorCode?: ErrorCode;
  /** The input field that the error names. */
  field?: string;
}

/** Makes transactions that lock the same `key` run one after another. */
export async function lockKey({ db }: Context, key: string): Promise<void> {
  await db.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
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

/**
 * Counts one action by `subject` against each of `limits`, and throws if one is exhausted.
 * Returns the event ids for `refundRollingLimits`.
 */
export async function consumeRollingLimits(
  transaction: Context,
  subject: string,
  limits: readonly RollingLimit[],
): Promise<number[]> {
  const { db, clock, secretKeys } = transaction;
  const now = clock.now();
  const eventIds: number[] = [];
  for (const limit of limits) {
    const keyHash = computeHmac(
      secretKeys.identifierHash,
      `${limit.name}:${subject}`,
    );
    await lockKey(transaction, keyHash);
    const blockingEvent = await db.queryOptional<{ expiresAt: Date }>(sql`
      SELECT expires_at FROM rolling_limit_events
      WHERE key_hash = ${keyHash} AND expires_at > ${now}
      ORDER BY expires_at DESC
      OFFSET ${limit.maxCount - 1} LIMIT 1`);
    if (blockingEvent) {
      throw createLimitError(
        limit,
        blockingEvent.expiresAt.getTime() - now.getTime(),
      );
    }
    const event = await db.queryOne<{ id: number }>(sql`
      INSERT INTO rolling_limit_events (key_hash, expires_at)
      VALUES (${keyHash}, ${addMilliseconds(now, limit.windowMs)})
      RETURNING id`);
    eventIds.push(event.id);
  }
  return eventIds;
}

export async function refundRollingLimits(
  { db }: Context,
  eventIds: readonly number[],
): Promise<void> {
  await db.execute(
    sql`DELETE FROM rolling_limit_events WHERE id = ANY (${eventIds})`,
  );
}
