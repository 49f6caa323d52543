import type { AppLocale } from '@homefolk/contract/rules/locales';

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

export const getDateTimeFormat = memoizeFormat(
  (languageTag, options?: Intl.DateTimeFormatOptions) =>
    // Persian defaults to the Solar Hijri calendar; members abroad live by the Gregorian one.
    new Intl.DateTimeFormat(languageTag, { calendar: 'gregory', ...options }),
);
