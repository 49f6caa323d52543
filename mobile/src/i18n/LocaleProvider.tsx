import {
  getLocaleDirection,
  resolveAppLocale,
  type AppLocale,
} from '@homefolk/contract/rules/locales';
import type { TextDirection } from '@homefolk/contract/rules/text';
import { useSyncExternalStore } from 'react';
import { i18n } from './i18n';

function subscribeToLanguage(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLocale(): AppLocale {
  return resolveAppLocale(
    useSyncExternalStore(subscribeToLanguage, () => i18n.language),
  );
}

/** Returns the layout direction of the language in use. */
export function useDirection(): TextDirection {
  return getLocaleDirection(useLocale());
}
