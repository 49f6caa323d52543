import { foldForSearch } from '@homefolk/contract/rules/search';

/** Accepted in every language, for a member whose keyboard lacks the app's script. */
const LATIN_CONFIRMATION_WORD = 'delete';

/** Spaces, the quotation marks of the prompt, and the full stop that a keyboard adds after two spaces. */
const IGNORED_CHARACTERS = /[\s"'«»“”„「」.。।۔]/g;

function foldWord(text: string): string {
  return foldForSearch(text).replace(IGNORED_CHARACTERS, '');
}

export function isConfirmationWord(
  typedText: string,
  expectedWord: string,
): boolean {
  return [foldWord(expectedWord), LATIN_CONFIRMATION_WORD].includes(
    foldWord(typedText),
  );
}
