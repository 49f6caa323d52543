import { readdirSync, readFileSync } from 'node:fs';
import { LEGAL_SECTIONS } from '@homefolk/contract/rules/legal';
import { expect, test } from 'vitest';

const CATALOG_DIRECTORY = new URL(
  '../../contract/data/locales/',
  import.meta.url,
);

/** Returns the catalog with each text replaced by its number of paragraphs. */
function readParagraphCounts(fileName) {
  return JSON.parse(
    readFileSync(new URL(fileName, CATALOG_DIRECTORY), 'utf8'),
    (_key, value) =>
      typeof value === 'string'
        ? value.split('\n').filter(Boolean).length
        : value,
  ).legal;
}

test('every section belongs to a document', () => {
  const { sections } = readParagraphCounts('en.json');

  expect(new Set(Object.values(LEGAL_SECTIONS).flat())).toEqual(
    new Set(Object.keys(sections)),
  );
});

test.each(
  readdirSync(CATALOG_DIRECTORY).filter(fileName => fileName !== 'en.json'),
)('%s has every paragraph of the English documents', fileName => {
  expect(readParagraphCounts(fileName)).toEqual(readParagraphCounts('en.json'));
});
