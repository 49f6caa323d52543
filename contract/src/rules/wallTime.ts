import { DAY_MS, MINUTE_MS } from './time';

/** What a calendar and a clock show in some time zone. */
export interface WallTime {
  /** YYYY-MM-DD */
  date: string;
  minuteOfDay: number;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The locale is fixed, so that the output has ASCII digits in a known order. */
function createNumericFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

/** A phone's zone database can predate `timeZone`. Its own zone then applies, as it does for displayed dates. */
function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    const format =
      formatsByTimeZone.get(timeZone) ?? createNumericFormat(timeZone);
    formatsByTimeZone.set(timeZone, format);
    return format;
  } catch {
    return createNumericFormat();
  }
}

/** Returns the instant at which a clock in UTC shows `wallTime`. */
export function toUtcEpochMs({ date, minuteOfDay }: WallTime): number {
  return Date.parse(date) + minuteOfDay * MINUTE_MS;
}

export function toWallTime(instant: Date, timeZone: string): WallTime {
  const [month, day, year, hour, minute] = getNumericFormat(timeZone)
    .format(instant)
    .split(/\D+/);
  return {
    date: `${year}-${month}-${day}`,
    // Some engines print midnight as hour 24.
    minuteOfDay: (Number(hour) % 24) * 60 + Number(minute),
  };
}

/**
 * Returns the instant at which clocks in `timeZone` show `wallTime`. Where daylight saving repeats
 * a time, this is its first occurrence; where it skips one, the time moves forward by the gap.
 */
export function toInstant(wallTime: WallTime, timeZone: string): Date {
  const utcEpochMs = toUtcEpochMs(wallTime);
  const getOffsetMs = (epochMs: number) =>
    toUtcEpochMs(toWallTime(new Date(epochMs), timeZone)) - epochMs;
  const earlierOffsetMs = getOffsetMs(utcEpochMs - DAY_MS);
  const laterOffsetMs = getOffsetMs(utcEpochMs + DAY_MS);
  const offsetMs =
    [earlierOffsetMs, laterOffsetMs].find(
      candidateMs => getOffsetMs(utcEpochMs - candidateMs) === candidateMs,
    ) ?? earlierOffsetMs;
  return new Date(utcEpochMs - offsetMs);
}
