import { ERROR_STATUSES } from '@homefolk/contract';
import { catalogLoaders } from '../../../mobile/src/i18n/catalogLoaders';
import {
  findChangedPlaceholders,
  findExtraKeys,
  findMissingKeys,
  getBaseKeys,
} from './support/catalogChecks';
import {
  catalogLocales,
  readMessages,
  readSourceFiles,
} from './support/catalogFiles';
import { findUnusedKeys } from './support/keyUsage';

const english = readMessages('en');
const isErrorKey = (key: string) => key.startsWith('errors:');

describe.each(catalogLocales)('the %s catalog', locale => {
  const messages = readMessages(locale);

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

it('has a loader for each catalog other than English', () => {
  expect(['en', ...Object.keys(catalogLoaders)].sort()).toEqual(catalogLocales);
});

it('has exactly one message for each error code', () => {
  const codes = [
    ...Object.keys(ERROR_STATUSES),
    'network',
    'timeout',
    'unknown',
  ];
  expect(Object.keys(english).filter(isErrorKey).sort()).toEqual(
    codes.map(code => `errors:${code}`).sort(),
  );
});

it('uses every key in the source', () => {
  const keys = getBaseKeys(english).filter(key => !isErrorKey(key));
  expect(findUnusedKeys(keys, readSourceFiles())).toEqual([]);
});
