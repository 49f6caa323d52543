import type { TextStyle } from 'react-native';
import type { ColorName } from './colors';
import type { Fonts } from './fonts';

interface TextVariantDefinition {
  fontSize: number;
  lineHeight: number;
  fontWeight: TextStyle['fontWeight'];
  font?: keyof Fonts;
  color?: ColorName;
  /** Present on variants that are set in capitals. */
  capitalSpacing?: number;
  /** Limits system text scaling where a word would no longer fit a line. */
  maxScale?: number;
}

const title = { font: 'title', fontWeight: '900' } as const;

const definitions = {
  hero: {
    ...title,
    fontSize: 56,
    lineHeight: 64,
    capitalSpacing: -0.5,
    maxScale: 1,
  },
  largeTitle: {
    ...title,
    fontSize: 40,
    lineHeight: 46,
    capitalSpacing: -0.5,
    maxScale: 1,
  },
  mediumTitle: {
    ...title,
    fontSize: 32,
    lineHeight: 38,
    capitalSpacing: -0.4,
    maxScale: 1.2,
  },
  title: {
    ...title,
    fontSize: 24,
    lineHeight: 28,
    capitalSpacing: 0.3,
    maxScale: 1.4,
  },
  sheetTitle: {
    ...title,
    fontSize: 22,
    lineHeight: 28,
    capitalSpacing: 0.5,
    maxScale: 1.6,
  },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '500',
    color: 'inkSoft',
  },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    color: 'inkSoft',
    capitalSpacing: 0.4,
  },
  badge: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  caption: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '500',
    color: 'inkSoft',
  },
  segment: { fontSize: 14, lineHeight: 20, fontWeight: '700', maxScale: 1.4 },
  tabLabel: { fontSize: 11, lineHeight: 16, fontWeight: '600', maxScale: 1.2 },
  count: { fontSize: 11, lineHeight: 16, fontWeight: '700', maxScale: 1.3 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof definitions;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantDefinition> =
  definitions;

/** Applies to a variant that has no `maxScale`. */
export const MAX_TEXT_SCALE = 2;

const CASELESS_LINE_HEIGHT_RATIO = 1.5;

/** Caseless scripts have no condensed face, so their titles are set smaller to take the same room. */
const CASELESS_TITLE_SCALE = 0.82;

export function getTextMetrics(
  { font, fontSize, lineHeight }: TextVariantDefinition,
  hasCapitals: boolean,
) {
  if (hasCapitals) {
    return { fontSize, lineHeight };
  }
  const caselessSize =
    font === 'title' ? Math.round(fontSize * CASELESS_TITLE_SCALE) : fontSize;
  return {
    fontSize: caselessSize,
    lineHeight: Math.round(caselessSize * CASELESS_LINE_HEIGHT_RATIO),
  };
}

export function getTextStyle(
  variant: TextVariant,
  fonts: Fonts,
  hasCapitals: boolean,
): TextStyle {
  const definition = TEXT_VARIANTS[variant];
  const { font = 'body', fontWeight, capitalSpacing } = definition;
  const style = {
    fontFamily: fonts[font],
    fontWeight,
    ...getTextMetrics(definition, hasCapitals),
  };
  return hasCapitals && capitalSpacing !== undefined
    ? { ...style, letterSpacing: capitalSpacing, textTransform: 'uppercase' }
    : style;
}
