import { UNSPACED_LETTER } from '@homefolk/contract/rules/scripts';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { loadSettingFile, type Settings } from '../settings';

const UNSPACED_LETTERS = new RegExp(UNSPACED_LETTER, 'gu');
const WORD = /[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** The conjunction, preposition and article that Arabic joins to the next word. It may be empty. */
const JOINED_PREFIX = /^[وف]?(?:[بك]?ال|لل|[بلك])?$/u;

export interface TermList {
  /** Returns the terms that occur in `text`, as the operator wrote them. */
  findMatches(text: string): string[];
}

/** In a script without spaces, each letter counts as a word. */
function splitWords(text: string): string[] {
  return (
    foldForSearch(text)
      .replace(FORMAT_CHARACTERS, '')
      .replace(UNSPACED_LETTERS, ' $& ')
      .match(WORD) ?? []
  );
}

function isFormOf(word: string, stem: string): boolean {
  return word.endsWith(stem) && JOINED_PREFIX.test(word.slice(0, -stem.length));
}

function containsPhrase(words: string[], phrase: string[]): boolean {
  return words.some((_word, start) =>
    phrase.every((stem, offset) => isFormOf(words[start + offset] ?? '', stem)),
  );
}

/** Parses one term from each line. Blank lines and lines that start with # are skipped. */
export function parseTermList(fileContent: string): TermList {
  const entries = fileContent
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => !line.startsWith('#'))
    .map(term => ({ term, phrase: splitWords(term) }))
    .filter(({ phrase }) => phrase.length > 0);

  return {
    findMatches(text) {
      const words = splitWords(text);
      return entries
        .filter(({ phrase }) => containsPhrase(words, phrase))
        .map(({ term }) => term);
    },
  };
}

export function loadTermList(settings: Settings): TermList | undefined {
  return loadSettingFile(settings, 'MODERATION_TERMS_FILE', content =>
    parseTermList(new TextDecoder('utf-8', { fatal: true }).decode(content)),
  );
}
