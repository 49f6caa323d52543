import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextLimits {
  min: number;
  max: number;
}

export type TextLengthError = 'too_short' | 'too_long';
export type TextDirection = 'ltr' | 'rtl';

/** The longest standard emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const NOT_BLANK = /[^\s\0]/;
const LETTER = /\p{L}/u;
const DECIMAL_DIGIT = /\p{Nd}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the stored form of member text: trimmed, NFC, without code points that PostgreSQL rejects. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(LONE_SURROGATES, '\uFFFD')
    .normalize('NFC')
    .trim();
}

/** Returns the stored form of a single-line name. Joiners (U+200C, U+200D) are kept for spelling and emoji. */
export function normalizeName(name: string): string {
  return normalizeText(name.replace(DIRECTION_CONTROLS, '')).replace(
    /\s+/g,
    ' ',
  );
}

/** Counts the graphemes of the stored form of `text`. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function getTextLengthError(
  text: string,
  limits: TextLimits,
): TextLengthError | null {
  if (text.length > limits.max * MAX_CODE_UNITS_PER_CHARACTER) {
    return 'too_long';
  }
  // Text that is not blank has between 1 and `length` graphemes, so most text needs no count.
  if (limits.min <= 1 && text.length <= limits.max && NOT_BLANK.test(text)) {
    return null;
  }
  const characterCount = countCharacters(text);
  if (characterCount < limits.min) {
    return 'too_short';
  }
  return characterCount > limits.max ? 'too_long' : null;
}

/** Returns the first `maxCharacters` graphemes, followed by an ellipsis if any were cut. */
export function truncateText(text: string, maxCharacters: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxCharacters) {
      return `${characters.join('').trimEnd()}…`;
    }
    characters.push(character);
  }
  return text;
}

/** Unicode encodes every decimal digit set as a contiguous run from 0 to 9. */
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function foldDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit =>
    String(getDigitValue(digit.codePointAt(0) ?? 0)),
  );
}

/** Returns the direction of the first letter, or null if `text` has no letter. */
export function getTextDirection(text: string): TextDirection | null {
  const firstLetter = LETTER.exec(text)?.[0];
  if (firstLetter === undefined) {
    return null;
  }
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Wraps `text` in FSI and PDI so that it cannot reorder the sentence around it. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
