import { DAY_MS } from '@homefolk/contract/rules/time';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** Returns the YYYY-MM of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + count);
  return getMonth(firstDay.toISOString());
}

/** Returns six weeks of YYYY-MM-DD dates, from the Monday on or before the first of `month`. */
export function listCalendarWeeks(month: string): string[][] {
  const firstDay = new Date(`${month}-01`);
  const daysSinceMonday =
    (firstDay.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday;
      return new Date(firstDay.getTime() + dayOffset * DAY_MS)
        .toISOString()
        .slice(0, 10);
    }),
  );
}
