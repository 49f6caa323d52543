import { readFileSync } from 'node:fs';
import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { FlatNamespace, ParseKeys } from 'i18next';

/** A key with its namespace, such as `accounts:settings.title`. */
export type MessageKey = ParseKeys<FlatNamespace[]>;

const CATALOG_DIRECTORIES = [
  'mobile/src/i18n/locales',
  'contract/data/locales',
];
const PLACEHOLDER = /\{\{\w+\}\}/;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

export function readMessage(locale: AppLocale, key: MessageKey): string {
  const catalogs = CATALOG_DIRECTORIES.map(directory =>
    JSON.parse(
      readFileSync(
        new URL(`../../${directory}/${locale}.json`, import.meta.url),
        'utf8',
      ),
    ),
  );
  const message: unknown = key
    .split(/[:.]/)
    .reduce((parent, name) => parent?.[name], Object.assign({}, ...catalogs));
  if (typeof message !== 'string') {
    throw new Error(`The "${locale}" catalog has no key "${key}"`);
  }
  return message;
}

/** Matches the whole message, with any value in each placeholder. */
export function getMessagePattern(locale: AppLocale, key: MessageKey): RegExp {
  const literals = readMessage(locale, key)
    .split(PLACEHOLDER)
    .map(literal => literal.replace(REGEXP_SYNTAX, '\\$&'));
  return new RegExp(`^${literals.join('.+')}$`);
}
