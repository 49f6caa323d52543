import { readFileSync } from 'node:fs';
import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { FlatNamespace, ParseKeys } from 'i18next';

/** A key with its namespace, such as `accounts:settings.title`. */
export type MessageKey = ParseKeys<FlatNamespace[]>;

/** The app shares these with the server. */
const CONTRACT_NAMESPACES = ['legal', 'notificationText'];
const PLACEHOLDER = /\{\{\w+\}\}/;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

export function readMessage(locale: AppLocale, key: MessageKey): string {
  const [namespace = '', ...path] = key.split(/[:.]/);
  const catalogUrl = new URL(
    CONTRACT_NAMESPACES.includes(namespace)
      ? `../../contract/data/${namespace}/${locale}.json`
      : `../../mobile/src/i18n/locales/${locale}/${namespace}.json`,
    import.meta.url,
  );
  const catalog = JSON.parse(readFileSync(catalogUrl, 'utf8'));
  const message = path.reduce((parent, name) => parent?.[name], catalog);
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
