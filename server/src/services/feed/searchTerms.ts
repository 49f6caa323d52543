import { UNSPACED_LETTER } from '@homefolk/contract/rules/scripts';
import { foldForSearch } from '@homefolk/contract/rules/search';

/** A run of unspaced letters, or a word of any other script. */
const TOKEN = new RegExp(
  `${UNSPACED_LETTER.source}+|(?:(?!${UNSPACED_LETTER.source})[\\p{L}\\p{M}\\p{N}])+`,
  'gu',
);

/** Arabic joins its article, and one-letter conjunctions and prepositions, to the next word. */
const ARABIC_ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=.{3})/u;
const ARABIC_PARTICLE = /^[وفبلك](?=.{3})/u;
/** Ukrainian and Russian nouns change their final vowels with their grammatical case. */
const CYRILLIC_VOWEL_ENDING = /(?<=\p{sc=Cyrillic}{4})[аеєиіоуыэюя]+$/u;

const INDEXED_PREFIX_LENGTHS = [3, 4, 6];

export interface SearchDocument {
  foldedText: string;
  terms: string[];
}

export interface SearchQuery {
  /** A match has all of these terms. They select candidates from the index. */
  terms: string[];
  /** A match's folded text also satisfies all of these LIKE patterns. */
  patterns: string[];
}

function splitTokens(foldedText: string): string[] {
  return foldedText.match(TOKEN) ?? [];
}

function getPrefix(word: string, length: number | undefined): string {
  return [...word].slice(0, length).join('');
}

function getBigrams(token: string): string[] {
  const letters = [...token];
  return letters.slice(1).map((letter, index) => letters[index] + letter);
}

function getDocumentTerms(token: string): string[] {
  if (UNSPACED_LETTER.test(token)) {
    return [...token, ...getBigrams(token)];
  }
  const wordForms = [
    token,
    token.replace(ARABIC_ARTICLE, ''),
    token.replace(ARABIC_PARTICLE, ''),
  ];
  return wordForms.flatMap(word =>
    INDEXED_PREFIX_LENGTHS.map(length => getPrefix(word, length)),
  );
}

function getQueryTerms(token: string): string[] {
  const letterCount = [...token].length;
  if (UNSPACED_LETTER.test(token)) {
    return letterCount === 1 ? [token] : getBigrams(token);
  }
  const prefixLength = INDEXED_PREFIX_LENGTHS.findLast(
    length => length <= letterCount,
  );
  return [getPrefix(token, prefixLength)];
}

export function createSearchDocument(text: string): SearchDocument {
  const foldedText = foldForSearch(text);
  const terms = splitTokens(foldedText).flatMap(getDocumentTerms);
  return { foldedText, terms: [...new Set(terms)] };
}

/** Each word of `text` matches the start of a word. Unspaced scripts match anywhere. */
export function createSearchQuery(text: string): SearchQuery {
  const stems = splitTokens(foldForSearch(text)).map(token =>
    token.replace(ARABIC_ARTICLE, '').replace(CYRILLIC_VOWEL_ENDING, ''),
  );
  return {
    terms: stems.flatMap(getQueryTerms),
    // A token has no punctuation, so it contains no LIKE wildcard.
    patterns: stems.map(stem => `%${stem}%`),
  };
}

/** Terms with which the index applies the feed's filters. No word contains a colon, so none can collide. */
export function createFacetTerms(
  country: string | null | undefined,
  topic: string | null | undefined,
): string[] {
  return [
    ...(country ? [`country:${country}`] : []),
    ...(topic ? [`topic:${topic}`] : []),
  ];
}
