import {
  findChangedPlaceholders,
  findMissingKeys,
} from './support/catalogChecks';
import { findUnusedKeys } from './support/keyUsage';

const english = {
  'feed:likes_one': '{{count}} like',
  'feed:likes_other': '{{count}} likes',
};

it('reports a missing key', () => {
  expect(findMissingKeys({ 'feed:title': 'Feed' }, {}, 'fr')).toEqual([
    'feed:title',
  ]);
});

it('reports the plural forms that a language has and English lacks', () => {
  expect(findMissingKeys(english, english, 'uk').sort()).toEqual([
    'feed:likes_few',
    'feed:likes_many',
  ]);
});

it('reports a translated placeholder', () => {
  expect(
    findChangedPlaceholders(english, {
      'feed:likes_other': '{{nombre}} j’aime',
    }),
  ).toEqual(['feed:likes_other']);
});

it('accepts a dual form that spells out the count', () => {
  expect(
    findChangedPlaceholders(english, { 'feed:likes_two': 'إعجابان' }),
  ).toEqual([]);
});

it('reports a key that is used only in another namespace', () => {
  const source = "const { t } = useTranslation('feed'); t('title');";
  expect(
    findUnusedKeys(['feed:title', 'chat:title'], { 'Feed.tsx': source }),
  ).toEqual(['chat:title']);
});

it('counts the keys that a template can build as used', () => {
  const source =
    "const { t } = useTranslation('safety'); t(`reasons.${reason}`);";
  expect(
    findUnusedKeys(['safety:reasons.spam', 'safety:title'], {
      'Report.tsx': source,
    }),
  ).toEqual(['safety:title']);
});
