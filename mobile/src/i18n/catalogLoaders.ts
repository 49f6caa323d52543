import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { ResourceLanguage } from 'i18next';

type CatalogLoader = () => Promise<{ catalog: ResourceLanguage }>;

/** A catalog is evaluated only when its language is chosen. English is the fallback and is always loaded. */
export const catalogLoaders: Partial<Record<AppLocale, CatalogLoader>> = {
  ar: () => import('./locales/ar'),
  bn: () => import('./locales/bn'),
  es: () => import('./locales/es'),
  fa: () => import('./locales/fa'),
  fil: () => import('./locales/fil'),
  fr: () => import('./locales/fr'),
  hi: () => import('./locales/hi'),
  pt: () => import('./locales/pt'),
  ru: () => import('./locales/ru'),
  uk: () => import('./locales/uk'),
  ur: () => import('./locales/ur'),
  zh: () => import('./locales/zh'),
};
