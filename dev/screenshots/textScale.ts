import type { AppLocale } from '@homefolk/contract/rules/locales';
import { LOCALE_DETAILS } from '../../mobile/src/i18n/localeDetails';
import {
  getTextMetrics,
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
} from '../../mobile/src/theme/typography';

/**
 * Emulates the phone's text size setting, which a browser lacks.
 * Each text variant is recognised by its inline style, and grows up to its `maxScale`.
 */
export function createTextScaleCss(
  textScale: number,
  locale: AppLocale,
): string {
  const { hasCapitals } = LOCALE_DETAILS[locale];
  const rules = Object.values(TEXT_VARIANTS).map(variant => {
    const { fontSize, lineHeight } = getTextMetrics(variant, hasCapitals);
    const scale = Math.min(textScale, variant.maxScale ?? MAX_TEXT_SCALE);
    return `[style*="font-size: ${fontSize}px"][style*="font-weight: ${variant.fontWeight}"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const inputRule = `input, textarea { font-size: ${textScale}rem !important; line-height: 1.4 !important; }`;
  return [...rules, inputRule].join('\n');
}
