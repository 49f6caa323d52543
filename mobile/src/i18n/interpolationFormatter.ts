import {
  getLocaleDirection,
  resolveAppLocale,
} from '@homefolk/contract/rules/locales';
import { isolateDirection } from '@homefolk/contract/rules/text';
import type { FormatterModule } from 'i18next';
import { getNumberFormat } from './intlFormats';

/** Right-to-left scripts and direction controls: the only characters that can reorder a left-to-right sentence. */
const REORDERING_CHARACTER =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

function formatValue(value: unknown, languageTag: string): string {
  const locale = resolveAppLocale(languageTag);
  if (typeof value === 'number') {
    return getNumberFormat(locale).format(value);
  }
  const text = String(value ?? '');
  const canReorderSentence =
    getLocaleDirection(locale) === 'rtl' || REORDERING_CHARACTER.test(text);
  return canReorderSentence ? isolateDirection(text) : text;
}

/** Localises every interpolated number and direction-isolates every string. Catalogs use no named formats. */
export const interpolationFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _formatName, languageTag = '') =>
    formatValue(value, languageTag),
};
