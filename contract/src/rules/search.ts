import { foldDigits } from './text';

/**
 * Marks that people omit when typing: Latin, Greek and Cyrillic accents, Hebrew and Arabic
 * vowel points, tatweel, nuktas and invisible format characters. Indic vowel signs are kept.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]|\u0640|\u0670|\u093C|\u09BC|\uFE0F|[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Letters that NFKD does not decompose, and Arabic-script letters that differ between keyboards. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '\u0649': '\u064A',
  '\u06CC': '\u064A',
  '\u06A9': '\u0643',
  '\u0629': '\u0647',
  '\u06C1': '\u0647',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Any run of whitespace other than a single U+0020. */
const IRREGULAR_SPACES = /\s{2,}|[^\S ]/g;

/** Returns the form in which two texts are compared regardless of case, accents, digits and spacing. */
export function foldForSearch(text: string): string {
  return foldDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(IRREGULAR_SPACES, ' ')
    .trim();
}
