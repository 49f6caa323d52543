import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { ResourceLanguage } from 'i18next';

/** Imports the app's own catalog and the one that it shares with the server. */
type CatalogLoader = () => Promise<{ default: ResourceLanguage }>[];

/** A catalog is evaluated only when its language is chosen. */
export const catalogLoaders: Record<AppLocale, CatalogLoader> = {
  // English is the fallback and is always loaded.
  en: () => [],
  ar: () => [
    import('./locales/ar.json'),
    import('@homefolk/contract/data/locales/ar.json'),
  ],
  bn: () => [
    import('./locales/bn.json'),
    import('@homefolk/contract/data/locales/bn.json'),
  ],
  es: () => [
    import('./locales/es.json'),
    import('@homefolk/contract/data/locales/es.json'),
  ],
  fa: () => [
    import('./locales/fa.json'),
    import('@homefolk/contract/data/locales/fa.json'),
  ],
  fil: () => [
    import('./locales/fil.json'),
    import('@homefolk/contract/data/locales/fil.json'),
  ],
  fr: () => [
    import('./locales/fr.json'),
    import('@homefolk/contract/data/locales/fr.json'),
  ],
  hi: () => [
    import('./locales/hi.json'),
    import('@homefolk/contract/data/locales/hi.json'),
  ],
  pt: () => [
    import('./locales/pt.json'),
    import('@homefolk/contract/data/locales/pt.json'),
  ],
  ru: () => [
    import('./locales/ru.json'),
    import('@homefolk/contract/data/locales/ru.json'),
  ],
  uk: () => [
    import('./locales/uk.json'),
    import('@homefolk/contract/data/locales/uk.json'),
  ],
  ur: () => [
    import('./locales/ur.json'),
    import('@homefolk/contract/data/locales/ur.json'),
  ],
  zh: () => [
    import('./locales/zh.json'),
    import('@homefolk/contract/data/locales/zh.json'),
  ],
};
