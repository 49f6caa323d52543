export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  gutter: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 6,
  tile: 12,
  field: 14,
  button: 18,
  bubble: 18,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  search: 48,
  button: 52,
  header: 56,
  floatingButton: 56,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.2)',
} as const;

export const MOTION_DURATION_MS = 200;
