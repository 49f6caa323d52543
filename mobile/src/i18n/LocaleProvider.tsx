import {
  DEFAULT_LOCALE,
  getLocaleDirection,
  resolveAppLocale,
  type AppLocale,
} from '@homefolk/contract/rules/locales';
import type { TextDirection } from '@homefolk/contract/rules/text';
import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { i18n } from './i18n';

const LocaleContext = createContext(DEFAULT_LOCALE);

function subscribeToLanguage(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Subscribes once for the whole app, because every text and icon reads the locale. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const language = useSyncExternalStore(
    subscribeToLanguage,
    () => i18n.language,
  );
  return (
    <LocaleContext value={resolveAppLocale(language)}>{children}</LocaleContext>
  );
}

export function useLocale(): AppLocale {
  return useContext(LocaleContext);
}

/** Returns the layout direction of the language in use. */
export function useDirection(): TextDirection {
  return getLocaleDirection(useLocale());
}
