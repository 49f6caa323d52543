import type { LocationInput } from '@homefolk/contract';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { applyLocation } from './applyLocation';

const HOURLY_LIMIT = { maxCount: 6, windowMs: HOUR_MS };
const DAILY_LIMIT = { maxCount: 30, windowMs: DAY_MS };

/** Returns the time until the limits allow another change. `changeTimes` is in ascending order. */
function getRetryDelayMs(changeTimes: Date[], now: Date): number {
  const delays = [HOURLY_LIMIT, DAILY_LIMIT].map(({ maxCount, windowMs }) => {
    const oldestCountedTime = changeTimes.at(-maxCount);
    return oldestCountedTime
      ? oldestCountedTime.getTime() + windowMs - now.getTime()
      : 0;
  });
  return Math.max(...delays);
}

/** Applies `input` within the limits that slow down trilateration. An unchanged position is not counted. */
export function changeLocation(
  context: Context,
  userId: string,
  input: LocationInput,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { db, clock, realtime } = transaction;
    const hasChanged = await applyLocation(transaction, userId, input);
    if (!hasChanged) {
      return;
    }
    const now = clock.now();
    const { changeTimes } = await db.queryOne<{ changeTimes: Date[] }>(
      sql`SELECT location_changed_at AS change_times FROM users WHERE id = ${userId}`,
    );
    const retryDelayMs = getRetryDelayMs(changeTimes, now);
    if (retryDelayMs > 0) {
      throw new ApiError(
        'rate_limited',
        `The position can change ${HOURLY_LIMIT.maxCount} times an hour and ${DAILY_LIMIT.maxCount} times a day`,
        { retryAfterSec: Math.ceil(retryDelayMs / SECOND_MS) },
      );
    }
    await db.execute(sql`
      UPDATE users SET location_changed_at = ${[...changeTimes, now].slice(-DAILY_LIMIT.maxCount)}
      WHERE id = ${userId}`);
    realtime.notifyDataChanged([userId], ['me']);
  });
}
