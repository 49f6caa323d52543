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
    fontWeight: '600',
    color: 'inkSoft',
  },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof definitions;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantDefinition> =
  definitions;

const CASELESS_LINE_HEIGHT_RATIO = 1.5;

/** Caseless scripts have no condensed face, so their titles are set smaller to take the same room. */
const CASELESS_TITLE_SCALE = 0.82;

export function getTextStyle(
  variant: TextVariant,
  fonts: Fonts,
  hasCapitals: boolean,
): TextStyle {
  const {
    font = 'body',
    fontSize,
    lineHeight,
    fontWeight,
    capitalSpacing,
  } = TEXT_VARIANTS[variant];
  const style = { fontFamily: fonts[font], fontSize, lineHeight, fontWeight };

  if (!hasCapitals) {
    const caselessSize =
      font === 'title' ? Math.round(fontSize * CASELESS_TITLE_SCALE) : fontSize;
    return {
      ...style,
      fontSize: caselessSize,
      lineHeight: Math.round(caselessSize * CASELESS_LINE_HEIGHT_RATIO),
    };
  }
  return capitalSpacing === undefined
    ? style
    : { ...style, letterSpacing: capitalSpacing, textTransform: 'uppercase' };
}
