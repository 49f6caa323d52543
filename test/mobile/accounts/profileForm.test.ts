import fc from 'fast-check';
import {
  EMPTY_PROFILE_FORM,
  getChangedFields,
  parseDateParts,
} from '../../../mobile/src/components/accounts/profileForm/profileForm';

const DIGIT_SETS = [
  '0123456789',
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '০১২৩৪৫৬৭৮৯',
  '०१२३४५६७८९',
];

test('any calendar date parses, in the digits of any script and without leading zeros', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.constantFrom(...DIGIT_SETS), (date, digits) => {
      const isoDate = date.toISOString().slice(0, 10);
      const [year, month, day] = isoDate
        .split('-')
        .map(part =>
          String(Number(part)).replace(/\d/g, digit => digits[digit]),
        );

      expect(parseDateParts({ day, month, year })).toBe(isoDate);
    }),
    { seed: 1 },
  );
});

test.each([
  ['29', '2', '2001'],
  ['31', '4', '2000'],
  ['1', '13', '2000'],
  ['0', '1', '2000'],
  ['1', '1', '95'],
  ['', '', ''],
])('day "%s", month "%s", year "%s" is not a date', (day, month, year) => {
  expect(parseDateParts({ day, month, year })).toBeNull();
});

test('only the fields whose value differs count as changed', () => {
  const savedForm = {
    ...EMPTY_PROFILE_FORM,
    birthDate: { day: '01', month: '02', year: '2000' },
  };
  const form = {
    ...savedForm,
    birthDate: { day: '١', month: '2', year: '2000' },
    bio: 'Hello',
  };

  expect(getChangedFields(savedForm, form)).toEqual({ bio: 'Hello' });
});
