/** The distance from "A" to U+1F1E6, REGIONAL INDICATOR SYMBOL LETTER A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

export function getCountryFlag(countryCode: string): string {
  return Array.from(countryCode, letter =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  ).join('');
}
