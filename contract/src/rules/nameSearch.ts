import { foldForSearch } from './search';

const NAME_SEPARATOR = '|';

/** Returns the form in which names are compared: "St. John's" and "st johns" are equal. */
export function foldName(name: string): string {
  return foldForSearch(
    name.replace(/['’‘ʼʻ`.]/g, '').replace(/[-‐–_,()/|]/g, ' '),
  );
}

/** Joins the folded `names` of one item, main name first, as `|munich|munchen|`. */
export function createSearchKey(names: string[]): string {
  const foldedNames = new Set(names.map(foldName).filter(Boolean));
  return ['', ...foldedNames, ''].join(NAME_SEPARATOR);
}

/**
 * Returns the indexes of the `searchKeys` in which a word starts with `query`. Whole names come
 * first, then main names that start with it. Equal matches keep the order of `searchKeys`.
 */
export function findMatchingIndexes(
  searchKeys: readonly string[],
  query: string,
  maxCount = searchKeys.length,
): number[] {
  const foldedQuery = foldName(query);
  if (foldedQuery === '') {
    return [];
  }
  const nameStart = NAME_SEPARATOR + foldedQuery;
  const wholeName = nameStart + NAME_SEPARATOR;
  const wordStart = ` ${foldedQuery}`;

  const wholeNameMatches: number[] = [];
  const mainNameMatches: number[] = [];
  const otherMatches: number[] = [];
  searchKeys.forEach((searchKey, index) => {
    // Most keys fail this one native scan, which keeps 25,000 cities searchable per keystroke.
    if (!searchKey.includes(foldedQuery)) {
      return;
    }
    if (searchKey.includes(wholeName)) {
      wholeNameMatches.push(index);
    } else if (searchKey.startsWith(nameStart)) {
      mainNameMatches.push(index);
    } else if (searchKey.includes(nameStart) || searchKey.includes(wordStart)) {
      otherMatches.push(index);
    }
  });
  return wholeNameMatches
    .concat(mainNameMatches, otherMatches)
    .slice(0, maxCount);
}
