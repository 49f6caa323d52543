// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import englishSharedCatalog from '@homefolk/contract/data/locales/en.json';
import {
  DEFAULT_LOCALE,
  type AppLocale,
} from '@homefolk/contract/rules/locales';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogLoaders } from './catalogLoaders';
import { interpolationFormatter } from './interpolationFormatter';
import englishAppCatalog from './locales/en.json';

const englishCatalog = { ...englishAppCatalog, ...englishSharedCatalog };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishCatalog;
  }
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(interpolationFormatter)
  .init({
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    ns: Object.keys(englishCatalog),
    resources: { [DEFAULT_LOCALE]: englishCatalog },
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
    react: { useSuspense: false },
  });

/** Loads the catalog of `locale`, then re-renders every component that translates. */
export async function changeLocale(locale: AppLocale): Promise<void> {
  const modules = await Promise.all(catalogLoaders[locale]());
  for (const { default: catalog } of modules) {
    for (const [namespace, messages] of Object.entries(catalog)) {
      i18n.addResourceBundle(locale, namespace, messages);
    }
  }
  await i18n.changeLanguage(locale);
}
