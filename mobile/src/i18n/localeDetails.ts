import type { AppLocale } from '@homefolk/contract/rules/locales';

interface LocaleDetails {
  /** The name of the language in that language. */
  nativeName: string;
  hasCapitals: boolean;
}

export const LOCALE_DETAILS: Record<AppLocale, LocaleDetails> = {
  en: { nativeName: 'English', hasCapitals: true },
  es: { nativeName: 'Español', hasCapitals: true },
  ar: { nativeName: 'العربية', hasCapitals: false },
  fr: { nativeName: 'Français', hasCapitals: true },
  hi: { nativeName: 'हिन्दी', hasCapitals: false },
  zh: { nativeName: '简体中文', hasCapitals: false },
  uk: { nativeName: 'Українська', hasCapitals: true },
  ru: { nativeName: 'Русский', hasCapitals: true },
  bn: { nativeName: 'বাংলা', hasCapitals: false },
  fa: { nativeName: 'فارسی', hasCapitals: false },
  fil: { nativeName: 'Filipino', hasCapitals: true },
  ur: { nativeName: 'اردو', hasCapitals: false },
  pt: { nativeName: 'Português', hasCapitals: true },
};
