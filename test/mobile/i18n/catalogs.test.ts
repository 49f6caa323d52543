import { ERROR_STATUSES } from '@homefolk/contract';
import { APP_LOCALES } from '@homefolk/contract/rules/locales';
import {
  findChangedPlaceholders,
  findExtraKeys,
  findMissingKeys,
  getBaseKeys,
} from './support/catalogChecks';
import {
  CATALOG_DIRECTORIES,
  readMessages,
  readSourceFiles,
} from './support/catalogFiles';
import { findUnusedKeys } from './support/keyUsage';

const catalogs = Object.values(CATALOG_DIRECTORIES).flatMap(directory =>
  APP_LOCALES.map(locale => [directory, locale]),
);
const isErrorKey = (key: string) => key.startsWith('errors:');

describe.each(catalogs)('%s/%s.json', (directory, locale) => {
  const english = readMessages('en', directory);
  const messages = readMessages(locale, directory);

  it('has every key, in every plural form of the language', () => {
    expect(findMissingKeys(english, messages, locale)).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect(findExtraKeys(english, messages)).toEqual([]);
  });

  it('keeps the placeholders of English', () => {
    expect(findChangedPlaceholders(english, messages)).toEqual([]);
  });
});

it('has exactly one message for each error code', () => {
  const codes = [
    ...Object.keys(ERROR_STATUSES),
    'network',
    'timeout',
    'unknown',
  ];
  expect(Object.keys(readMessages('en')).filter(isErrorKey).sort()).toEqual(
    codes.map(code => `errors:${code}`).sort(),
  );
});

it('uses every key in the source', () => {
  const keys = getBaseKeys(readMessages('en')).filter(key => !isErrorKey(key));
  expect(findUnusedKeys(keys, readSourceFiles('mobile/src'))).toEqual([]);
});
