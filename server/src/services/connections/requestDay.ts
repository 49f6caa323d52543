import { DAY_MS, MINUTE_MS } from '@homefolk/contract/rules/time';

/** Every UTC offset in use is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** The period over which a member's daily cap is counted. */
export interface RequestDay {
  timeZone: string;
  dayEndsAt: Date;
  requestsSent: number;
}

/** Returns the first instant after `timeMs` that has another calendar date in `timeZone`. */
function findNextMidnight(timeMs: number, timeZone: string): Date {
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone });
  const startDate = dateFormat.format(timeMs);
  let candidateMs = timeMs - (timeMs % OFFSET_STEP_MS);
  while (dateFormat.format(candidateMs) === startDate) {
    candidateMs += OFFSET_STEP_MS;
  }
  return new Date(candidateMs);
}

/**
 * Returns `latestDay` until it ends, and then a new day that ends at midnight in `timeZone`.
 * After a change of zone that midnight is at least 24 hours after the end of `latestDay`, so that
 * choosing a zone in which midnight is near does not shorten the day.
 */
export function getCurrentRequestDay(
  latestDay: RequestDay | undefined,
  timeZone: string,
  now: Date,
): RequestDay {
  if (latestDay && now < latestDay.dayEndsAt) {
    return latestDay;
  }
  const lastRequiredMs =
    latestDay && latestDay.timeZone !== timeZone
      ? Math.max(now.getTime(), latestDay.dayEndsAt.getTime() + DAY_MS - 1)
      : now.getTime();
  return {
    timeZone,
    dayEndsAt: findNextMidnight(lastRequiredMs, timeZone),
    requestsSent: 0,
  };
}
