import type { AppLocale } from '@homefolk/contract/rules/locales';
import { createSearchKey } from '@homefolk/contract/rules/nameSearch';
import { borders } from '@rapideditor/country-coder';
import { listCountryLocales, readCldrNames } from './cldr';

const MAX_SUGGESTED_LANGUAGE_COUNT = 7;
const MIN_SUGGESTED_LANGUAGE_PERCENT = 2;

/** People from these places use the CLDR's short name: "Palestine", "Hong Kong". */
const SHORT_NAME_COUNTRIES = ['HK', 'MM', 'MO', 'PS'];

/** Names that people search for and the CLDR lacks. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['Great Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  US: ['USA', 'America'],
};
const LANGUAGE_ALIASES: Record<string, string[]> = {
  bn: ['Bengali'],
  fa: ['Farsi', 'Dari', 'دری'],
  ku: ['Kurmanji', 'Sorani'],
  zh: ['Mandarin', 'Cantonese'],
};

/** The CLDR files Tagalog, which is `tl` in ISO 639-1, under Filipino. */
const TAGALOG = { isoCode: 'tl', cldrCode: 'fil' };

/** ISO 3166-1's assigned codes, and the user-assigned XK. */
const COUNTRY_CODES = borders.features
  .filter(({ properties }) => properties.isoStatus !== 'excRes')
  .flatMap(({ properties }) => properties.iso1A2 ?? [])
  .sort();

const LANGUAGE_CODES = Object.keys(readCldrNames('en', 'languages')).filter(
  code => code.length === 2,
);

function buildTable<Value>(codes: string[], getValue: (code: string) => Value) {
  return Object.fromEntries(codes.map(code => [code, getValue(code)]));
}

function toCldrLanguage(isoCode: string): string {
  return isoCode === TAGALOG.isoCode ? TAGALOG.cldrCode : isoCode;
}

function toIsoLanguage(locale: string): string {
  const [language = locale] = locale.split('-');
  return language === TAGALOG.cldrCode ? TAGALOG.isoCode : language;
}

/** Returns the name of `code` with its alternatives, such as "UK" and "Ivory Coast". */
function listNameVariants(names: Record<string, string>, code: string) {
  return Object.entries(names)
    .filter(([key]) => key === code || key.startsWith(`${code}-alt-`))
    .map(([, name]) => name);
}

/** A name that the CLDR lacks in `locale` is omitted, and the app shows the English one. */
export function buildLocaleNames(locale: AppLocale) {
  const territories = readCldrNames(locale, 'territories');
  const languages = readCldrNames(locale, 'languages');
  return {
    countries: buildTable(COUNTRY_CODES, code =>
      SHORT_NAME_COUNTRIES.includes(code)
        ? (territories[`${code}-alt-short`] ?? territories[code])
        : territories[code],
    ),
    languages: buildTable(
      LANGUAGE_CODES,
      code => languages[code] ?? languages[toCldrLanguage(code)],
    ),
  };
}

/** Each country's names in English and in its official languages. */
export function buildCountrySearchKeys() {
  return buildTable(COUNTRY_CODES, code => {
    const officialLocales = listCountryLocales(code)
      .filter(({ isOfficial }) => isOfficial)
      .map(({ locale }) => locale);
    const names = ['en', ...officialLocales].flatMap(locale =>
      listNameVariants(readCldrNames(locale, 'territories'), code),
    );
    return createSearchKey([...names, ...(COUNTRY_ALIASES[code] ?? [])]);
  });
}

/** Each language's names in English and in itself. */
export function buildLanguageSearchKeys() {
  const englishNames = readCldrNames('en', 'languages');
  return buildTable(LANGUAGE_CODES, code => {
    const locale = toCldrLanguage(code);
    return createSearchKey([
      ...listNameVariants(englishNames, code),
      ...listNameVariants(readCldrNames(locale, 'languages'), locale),
      ...(LANGUAGE_ALIASES[code] ?? []),
    ]);
  });
}

export function buildLanguageSuggestions() {
  return buildTable(COUNTRY_CODES, code => {
    const languages = listCountryLocales(code)
      .filter(use => use.populationPercent >= MIN_SUGGESTED_LANGUAGE_PERCENT)
      .map(({ locale }) => toIsoLanguage(locale))
      .filter(language => LANGUAGE_CODES.includes(language));
    return [...new Set(languages)].slice(0, MAX_SUGGESTED_LANGUAGE_COUNT);
  });
}
