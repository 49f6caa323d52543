import {
  DEFAULT_LOCALE,
  type AppLocale,
} from '@homefolk/contract/rules/locales';
import { createInstance } from 'i18next';
import { catalogs } from './catalogs';

type Catalog = typeof catalogs.en;

type WithoutPluralSuffix<Key> =
  Key extends `${infer Stem}_${Intl.LDMLPluralRule}` ? Stem : Key;

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** A key of the English catalog, such as `accounts:codeMail.subject`. */
export type TranslationKey = {
  [Namespace in keyof Catalog]: `${Namespace}:${KeyPath<Catalog[Namespace]>}`;
}[keyof Catalog];

const i18n = createInstance();
await i18n.init({
  resources: catalogs,
  fallbackLng: DEFAULT_LOCALE,
  interpolation: { escapeValue: false },
});

/** Returns plain text in `locale`. A caller that writes HTML must escape it. */
export function translateText(
  locale: AppLocale,
  key: TranslationKey,
  values: Record<string, string | number> = {},
): string {
  return i18n.t(key, { ...values, lng: locale, defaultValue: key });
}
