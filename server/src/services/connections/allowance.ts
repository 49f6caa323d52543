import type { RequestAllowance } from '@homefolk/contract';
import {
  FREE_DAILY_REQUEST_LIMIT,
  FREE_PENDING_REQUEST_LIMIT,
  PREMIUM_DAILY_REQUEST_LIMIT,
} from '@homefolk/contract/rules/requests';
import { ApiError } from '../../apiError';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { getCurrentRequestDay, type RequestDay } from './requestDay';
import { isOutgoing } from './requestQueries';

interface SenderRow {
  timeZone: string;
  isPremium: boolean;
  pendingCount: number;
}

async function getUsage({ db, clock }: Context, userId: string) {
  const now = clock.now();
  const { timeZone, isPremium, pendingCount } =
    await db.queryOne<SenderRow>(sql`
    SELECT time_zone, coalesce(premium_until > ${now}, false) AS is_premium, (
      SELECT count(*) FROM (
        SELECT FROM connection_requests AS request
        WHERE ${isOutgoing(userId, now)}
        ${inlineLimit(FREE_PENDING_REQUEST_LIMIT)}
      ) AS outgoing
    ) AS pending_count
    FROM users
    WHERE id = ${userId}`);
  const latestDay = await db.queryOptional<RequestDay>(
    sql`SELECT time_zone, day_ends_at, requests_sent FROM request_usage WHERE user_id = ${userId}`,
  );
  return {
    day: getCurrentRequestDay(latestDay, timeZone, now),
    dailyLimit: isPremium
      ? PREMIUM_DAILY_REQUEST_LIMIT
      : FREE_DAILY_REQUEST_LIMIT,
    isPendingCapReached:
      !isPremium && pendingCount >= FREE_PENDING_REQUEST_LIMIT,
  };
}

export async function getRequestAllowance(
  context: Context,
  userId: string,
): Promise<RequestAllowance> {
  const { day, dailyLimit, isPendingCapReached } = await getUsage(
    context,
    userId,
  );
  return {
    dailyLimit,
    remainingToday: Math.max(0, dailyLimit - day.requestsSent),
    resetsAt: day.dayEndsAt.toISOString(),
    isPendingCapReached,
  };
}

/** Counts one request, or throws `daily_cap` or `pending_cap`. The caller holds the member's lock. */
export async function consumeRequestAllowance(
  transaction: Context,
  userId: string,
): Promise<void> {
  const { day, dailyLimit, isPendingCapReached } = await getUsage(
    transaction,
    userId,
  );
  if (day.requestsSent >= dailyLimit) {
    throw new ApiError(
      'daily_cap',
      `The limit of ${dailyLimit} requests a day is reached`,
    );
  }
  if (isPendingCapReached) {
    throw new ApiError(
      'pending_cap',
      `The limit of ${FREE_PENDING_REQUEST_LIMIT} pending requests is reached`,
    );
  }
  await transaction.db.execute(sql`
    INSERT INTO request_usage (user_id, time_zone, day_ends_at, requests_sent)
    VALUES (${userId}, ${day.timeZone}, ${day.dayEndsAt}, ${day.requestsSent + 1})
    ON CONFLICT (user_id) DO UPDATE
    SET time_zone = excluded.time_zone, day_ends_at = excluded.day_ends_at, requests_sent = excluded.requests_sent`);
}
