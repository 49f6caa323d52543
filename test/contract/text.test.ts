import { calculateAge } from '@homefolk/contract/rules/age';
import { resolveAppLocale } from '@homefolk/contract/rules/locales';
import { foldForSearch } from '@homefolk/contract/rules/search';
import {
  countCharacters,
  foldDigits,
  getTextDirection,
  getTextLengthError,
  normalizeName,
  normalizeText,
  truncateText,
} from '@homefolk/contract/rules/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const arbitraryText = fc.string({ unit: 'binary' });

describe('normalizeText', () => {
  test('is idempotent', () => {
    fc.assert(
      fc.property(arbitraryText, text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });

  test('gives composed and decomposed input the same result', () => {
    fc.assert(
      fc.property(arbitraryText, text => {
        expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text));
      }),
    );
  });

  test('removes NUL and replaces a lone surrogate, but keeps a surrogate pair', () => {
    expect(normalizeText(' a\0b\uD83D😀 ')).toBe('ab\uFFFD😀');
  });
});

describe('normalizeName', () => {
  test('removes direction overrides and line breaks', () => {
    expect(normalizeName('\u202EAna\n Maria')).toBe('Ana Maria');
  });

  test('keeps the non-joiner that Persian spelling needs', () => {
    expect(normalizeName('علی\u200Cرضا')).toBe('علی\u200Cرضا');
  });
});

describe('text length', () => {
  test.each([
    ['👨‍👩‍👧‍👦', 1],
    ['🇳🇬🇬🇧', 2],
    ['  Ọ̀ṣun ', 4],
  ])('%s has %i characters', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });

  test('text is accepted exactly when its character count is within the limits', () => {
    const arbitraryLimits = fc.record({
      min: fc.nat(3),
      max: fc.integer({ min: 3, max: 12 }),
    });
    fc.assert(
      fc.property(arbitraryText, arbitraryLimits, (text, { min, max }) => {
        const characterCount = countCharacters(text);
        expect(getTextLengthError(text, { min, max }) === null).toBe(
          min <= characterCount && characterCount <= max,
        );
      }),
    );
  });

  test('whitespace and NUL alone are too short', () => {
    expect(getTextLengthError(' \0\n\u00A0\uFEFF', { min: 1, max: 40 })).toBe(
      'too_short',
    );
  });

  test('one grapheme with thousands of marks is too long', () => {
    expect(
      getTextLengthError(`a${'\u0301'.repeat(5000)}`, { min: 1, max: 40 }),
    ).toBe('too_long');
  });

  test('truncation never splits a grapheme', () => {
    expect(truncateText('🇳🇬🇬🇧🇸🇾', 2)).toBe('🇳🇬🇬🇧…');
  });
});

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '১২৩৪৫৬', '१२३४५६', '１２３４５６'])(
  'foldDigits reads %s as 123456',
  digits => {
    expect(foldDigits(digits)).toBe('123456');
  },
);

test.each([
  ['مرحبا بكم في Berlin!', 'rtl'],
  ['"Hello" يا صديقي', 'ltr'],
  ['123 😀', null],
])('the direction of %s is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test.each([
  ['Łódź', 'lodz'],
  ['  MÜNCHEN ', 'munchen'],
  ['İstanbul', 'istanbul'],
  ['أَحْمَد', 'احمد'],
  ['کابل', 'كابل'],
])('foldForSearch treats %s and %s as equal', (first, second) => {
  expect(foldForSearch(first)).toBe(foldForSearch(second));
});

test.each([
  ['2010-03-14', '2027-03-13T23:59:59Z', 16],
  ['2010-03-14', '2027-03-14T00:00:00Z', 17],
  ['2008-02-29', '2027-02-28T12:00:00Z', 18],
])(
  'someone born on %s is, at %s, %i years old',
  (birthDate, now, expectedAge) => {
    expect(calculateAge(birthDate, new Date(now))).toBe(expectedAge);
  },
);

test.each([
  ['zh-Hans-CN', 'zh'],
  ['tl_PH', 'fil'],
  ['de-DE', 'en'],
])(
  'the language tag %s resolves to the locale %s',
  (languageTag, expectedLocale) => {
    expect(resolveAppLocale(languageTag)).toBe(expectedLocale);
  },
);
