import { foldName } from './nameSearch';
import { getTextLengthError, normalizeName } from './text';

export const CULTURE_TAG_LIMITS = { min: 1, max: 30 };

/** Keeps a tag within the size of an index row, whatever its graphemes hold. */
const MAX_CULTURE_TAG_CODE_UNITS = 120;

/** Words only, so that a tag cannot carry a phone number or a link. */
const CULTURE_TAG_PATTERN = /^\p{L}(?:[\p{L}\p{M} _'’-]|\u200C|\u200D)*$/u;

export function isValidCultureTag(text: string): boolean {
  const tag = normalizeName(text);
  return (
    tag.length <= MAX_CULTURE_TAG_CODE_UNITS &&
    getTextLengthError(tag, CULTURE_TAG_LIMITS) === null &&
    CULTURE_TAG_PATTERN.test(tag)
  );
}

/** Spellings that differ only in case, accents, spacing or hyphens have the same key. */
export function getCultureTagKey(text: string): string {
  return foldName(text).replaceAll(' ', '');
}

/** Returns a member's own tag as it is displayed. Text typed in a single case gets capital initials. */
export function formatCustomCultureTag(text: string): string {
  const tag = normalizeName(text.replaceAll('_', ' '));
  const isSingleCase = tag === tag.toLowerCase() || tag === tag.toUpperCase();
  return isSingleCase
    ? tag
        .toLowerCase()
        .replace(/(?:^|[ -])\p{L}/gu, start => start.toUpperCase())
    : tag;
}
