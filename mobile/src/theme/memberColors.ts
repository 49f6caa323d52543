/** `light` fills an avatar in both schemes. A name on a card takes the variant of the current scheme. */
export const MEMBER_COLORS = [
  { light: '#1F7A52', dark: '#4ADE80' },
  { light: '#1D4ED8', dark: '#93C5FD' },
  { light: '#6D28D9', dark: '#C4B5FD' },
  { light: '#BE185D', dark: '#F9A8D4' },
  { light: '#B45309', dark: '#FCD34D' },
  { light: '#0369A1', dark: '#7DD3FC' },
  { light: '#0F766E', dark: '#5EEAD4' },
  { light: '#B91C1C', dark: '#FCA5A5' },
] as const;

/** Returns the same colour for the same `seed` (an id or a name) on every device. */
export function getMemberColor(seed: string) {
  const checksum = Array.from(seed).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return MEMBER_COLORS[checksum % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
