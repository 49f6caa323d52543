import type { AppLocale } from '@homefolk/contract/rules/locales';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import { i18n } from './i18n';
import { getDateTimeFormat, getNumberFormat } from './intlFormats';
import { useLocale } from './LocaleProvider';

/** A Date, an ISO 8601 timestamp or epoch milliseconds. */
type Instant = Date | string | number;

const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 180;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const SHORT_DATE = { day: 'numeric', month: 'short' } as const;

/** Counts local midnights between two instants. Rounding absorbs daylight saving shifts. */
export function countCalendarDays(from: Instant, to: Instant): number {
  const getDayStart = (instant: Instant) =>
    new Date(instant).setHours(0, 0, 0, 0);
  return Math.round((getDayStart(to) - getDayStart(from)) / DAY_MS);
}

export function createFormatters(locale: AppLocale) {
  const t = i18n.getFixedT(locale, 'common');

  const formatNumber = (value: number, options?: Intl.NumberFormatOptions) =>
    getNumberFormat(locale, options).format(value);

  const formatInstant = (
    instant: Instant,
    options: Intl.DateTimeFormatOptions,
  ) => getDateTimeFormat(locale, options).format(new Date(instant));

  /** "09:21" */
  const formatTime = (instant: Instant, timeZone?: string) =>
    formatInstant(instant, { ...TIME, timeZone });

  /** "8 Jan", with the year unless it is the current one. */
  function formatShortDate(instant: Instant, now = new Date()) {
    const isCurrentYear = new Date(instant).getFullYear() === now.getFullYear();
    const isRecent =
      Math.abs(countCalendarDays(instant, now)) <= MAX_DAYS_WITHOUT_YEAR;
    return formatInstant(instant, {
      ...SHORT_DATE,
      year: isCurrentYear || isRecent ? undefined : 'numeric',
    });
  }

  /** "Today", "Yesterday", a weekday within the last week, then a short date. */
  function formatDay(instant: Instant, now = new Date()) {
    const dayCount = countCalendarDays(instant, now);
    if (dayCount === 0) {
      return t('time.today');
    }
    if (dayCount === 1) {
      return t('time.yesterday');
    }
    return dayCount > 0 && dayCount < DAYS_PER_WEEK
      ? formatInstant(instant, { weekday: 'long' })
      : formatShortDate(instant, now);
  }

  /** "now", "5 min", "2 h", "3 d", then a short date. */
  function formatRelativeTime(instant: Instant, now = new Date()) {
    const elapsedMs = now.getTime() - new Date(instant).getTime();
    if (elapsedMs < MINUTE_MS) {
      return t('time.now');
    }
    if (elapsedMs < HOUR_MS) {
      return t('time.minutes', { value: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
      return t('time.hours', { value: Math.floor(elapsedMs / HOUR_MS) });
    }
    return elapsedMs < DAYS_PER_WEEK * DAY_MS
      ? t('time.days', { value: Math.floor(elapsedMs / DAY_MS) })
      : formatShortDate(instant, now);
  }

  return {
    formatNumber,
    formatInstant,
    formatTime,
    formatShortDate,
    formatDay,
    formatRelativeTime,
    formatYear: (year: number) => formatNumber(year, { useGrouping: false }),
    formatPercent: (ratio: number) => formatNumber(ratio, { style: 'percent' }),
    /** "0:42" */
    formatDuration(durationSec: number) {
      const seconds = Math.round(durationSec);
      return [
        formatNumber(Math.floor(seconds / 60)),
        formatNumber(seconds % 60, { minimumIntegerDigits: 2 }),
      ].join(':');
    },
    /** "8 January 2027" */
    formatDate: (instant: Instant, timeZone?: string) =>
      formatInstant(instant, { ...LONG_DATE, timeZone }),
    /** Formats a YYYY-MM-DD date as the same day in every time zone. */
    formatCalendarDate: (isoDate: string) =>
      formatInstant(isoDate, { ...LONG_DATE, timeZone: 'UTC' }),
    /** "Sat 9 Jan, 14:00" */
    formatDateTime: (instant: Instant, timeZone?: string) =>
      formatInstant(instant, {
        weekday: 'short',
        ...SHORT_DATE,
        ...TIME,
        timeZone,
      }),
    /** The time for today and the day otherwise, as in a list of chats. */
    formatTimeOrDay: (instant: Instant, now = new Date()) =>
      countCalendarDays(instant, now) === 0
        ? formatTime(instant)
        : formatDay(instant, now),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLocale: Partial<Record<AppLocale, Formatters>> = {};

export function useFormatters(): Formatters {
  const locale = useLocale();
  formattersByLocale[locale] ??= createFormatters(locale);
  return formattersByLocale[locale];
}
