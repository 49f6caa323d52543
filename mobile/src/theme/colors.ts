export const lightColors = {
  canvas: '#FAFAF8',
  card: '#FFFFFF',
  line: '#ECECE8',
  /** The boundary of an unchecked control, which needs a contrast of 3:1. */
  outline: '#8A8A8E',
  ink: '#141414',
  inkSoft: '#66666A',
  brand: '#1F7A52',
  brandWash: '#ECFDF5',
  /** A plate inside a `brand` surface, such as a quote in an own bubble. */
  brandInset: '#1A6846',
  onBrand: '#FFFFFF',
  alert: '#C81E1E',
  alertWash: '#FEE2E2',
  onAlert: '#FFFFFF',
  gold: '#92400E',
  goldWash: '#FEF3C7',
  transparent: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.4)',
  mediaCanvas: '#000000',
  videoPoster: '#14372A',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  /** Text and icons over a photo, a video or an avatar colour. */
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  canvas: '#0B1512',
  card: '#16241D',
  line: '#24382D',
  outline: '#6B8577',
  ink: '#EAF5EE',
  inkSoft: '#9DB4A8',
  brand: '#4ADE80',
  brandWash: '#14372A',
  brandInset: '#41C672',
  onBrand: '#0B1512',
  alert: '#F87171',
  alertWash: '#3B1717',
  onAlert: '#0B1512',
  gold: '#FBBF24',
  goldWash: '#3A2C0B',
};

/** Colour pairs for tinted parts: icon tiles, badges and notices. */
export const TONES = {
  brand: { foreground: 'brand', background: 'brandWash' },
  gold: { foreground: 'gold', background: 'goldWash' },
  alert: { foreground: 'alert', background: 'alertWash' },
  neutral: { foreground: 'inkSoft', background: 'line' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;
