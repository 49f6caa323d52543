import type { AppLocale } from '@homefolk/contract/rules/locales';
import { Platform } from 'react-native';

/** These default to the Solar Hijri or the Islamic calendar. Members abroad use the Gregorian one. */
const NON_GREGORIAN_TAG_PATTERN = /^(fa|ar-SA)\b/;

/** Keeps the phone's region when it has the app's language, so that en-GB shows 14:00 and en-US 2:00 PM. */
function getRegionalTag(locale: AppLocale): string {
  const deviceTag = Intl.DateTimeFormat().resolvedOptions().locale;
  return deviceTag.startsWith(`${locale}-`) ? deviceTag : locale;
}

/** Constructing an Intl format is too slow on Hermes to repeat for each list row. */
function memoizeFormat<Options, Format>(
  createFormat: (languageTag: string, options?: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (locale: AppLocale, options?: Options): Format => {
    // A format keeps the time zone in which it was made, and the phone can move to another.
    const cacheKey = JSON.stringify([
      locale,
      options,
      new Date().getTimezoneOffset(),
    ]);
    const format =
      formats.get(cacheKey) ?? createFormat(getRegionalTag(locale), options);
    formats.set(cacheKey, format);
    return format;
  };
}

export const getNumberFormat = memoizeFormat(
  (languageTag, options?: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(languageTag, options),
);

/** Hermes passes the name unchanged to NSCalendar, which has `iso8601` but no `gregory`. */
function getGregorianCalendarName(languageTag: string): string {
  return Platform.OS === 'ios' && NON_GREGORIAN_TAG_PATTERN.test(languageTag)
    ? 'iso8601'
    : 'gregory';
}

function createDateTimeFormat(
  languageTag: string,
  { timeZone, ...fields }: Intl.DateTimeFormatOptions = {},
): Intl.DateTimeFormat {
  const options = {
    calendar: getGregorianCalendarName(languageTag),
    ...fields,
  };
  try {
    return new Intl.DateTimeFormat(languageTag, { ...options, timeZone });
  } catch {
    // Hermes uses the phone's zone database, which can predate a `timeZone` from another member's
    // phone, such as Europe/Kyiv. The phone's own zone still shows the correct instant.
    return new Intl.DateTimeFormat(languageTag, options);
  }
}

export const getDateTimeFormat = memoizeFormat(createDateTimeFormat);
