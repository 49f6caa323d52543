import type { TextDirection } from './text';

export const APP_LOCALES = [
  'en',
  'es',
  'ar',
  'fr',
  'hi',
  'zh',
  'uk',
  'ru',
  'bn',
  'fa',
  'fil',
  'ur',
  'pt',
] as const;

export type AppLocale = (typeof APP_LOCALES)[number];

export const DEFAULT_LOCALE: AppLocale = 'en';

const RIGHT_TO_LEFT_LOCALES: readonly AppLocale[] = ['ar', 'fa', 'ur'];

/** Phones report Tagalog and Dari under their own language codes. */
const LANGUAGE_ALIASES: Record<string, AppLocale> = { tl: 'fil', prs: 'fa' };

export function getLocaleDirection(locale: AppLocale): TextDirection {
  return RIGHT_TO_LEFT_LOCALES.includes(locale) ? 'rtl' : 'ltr';
}

/** Returns the app locale for a BCP 47 `languageTag`, or the default locale if none matches. */
export function resolveAppLocale(languageTag: string): AppLocale {
  const [language = ''] = languageTag.toLowerCase().split(/[-_]/);
  const canonicalLanguage = LANGUAGE_ALIASES[language] ?? language;
  return (
    APP_LOCALES.find(locale => locale === canonicalLanguage) ?? DEFAULT_LOCALE
  );
}
