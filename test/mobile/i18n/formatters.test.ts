import { createFormatters } from '../../../mobile/src/i18n';

const formatters = createFormatters('en');
const now = new Date(2027, 0, 8, 0, 30);

it.each([
  [new Date(2027, 0, 8, 0, 35), 'now'],
  [new Date(2027, 0, 8, 0, 25), '5 min'],
  [new Date(2027, 0, 7, 22, 0), '2 h'],
  [new Date(2027, 0, 5, 0, 0), '3 d'],
])('formats %s as the relative time "%s"', (instant, expected) => {
  expect(formatters.formatRelativeTime(instant, now)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 0, 0), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4, 12, 0), 'Monday'],
])('labels %s by its calendar day, as "%s"', (instant, expected) => {
  expect(formatters.formatDay(instant, now)).toBe(expected);
});

it('shows the year only for a date in another year', () => {
  expect(formatters.formatShortDate(new Date(2026, 5, 1), now)).toContain(
    '2026',
  );
  expect(formatters.formatShortDate(new Date(2027, 0, 1), now)).not.toContain(
    '2027',
  );
});

it('omits the year of a recent date from last year', () => {
  expect(formatters.formatShortDate(new Date(2026, 11, 19), now)).not.toContain(
    '2026',
  );
});

it('keeps the day of a calendar date', () => {
  expect(createFormatters('es').formatCalendarDate('2000-01-01')).toBe(
    '1 de enero de 2000',
  );
});

it('formats a time in the given time zone', () => {
  expect(
    createFormatters('uk').formatTime('2027-01-09T13:00:00Z', 'Africa/Lagos'),
  ).toBe('14:00');
});

it('formats a duration in the digits of the language', () => {
  expect(createFormatters('bn').formatDuration(65)).toBe('১:০৫');
});

it('formats a year without a group separator', () => {
  expect(formatters.formatYear(2019)).toBe('2019');
});
