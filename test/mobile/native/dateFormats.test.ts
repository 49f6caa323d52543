import { createFormatters } from '../../../mobile/src/i18n';
import { getDateTimeFormat } from '../../../mobile/src/i18n/intlFormats';
import { describeOnPlatform } from './support/platform';

const INSTANT = '2027-01-09T13:00:00Z';

test("a time zone that the phone lacks falls back to the phone's own", () => {
  const { formatDateTime } = createFormatters('en');

  expect(formatDateTime(INSTANT, 'Europe/Renamed')).toBe(
    formatDateTime(INSTANT),
  );
});

test('Persian dates use the Gregorian year', () => {
  const { formatInstant } = createFormatters('fa');

  expect(formatInstant(INSTANT, { year: 'numeric' })).toBe('۲۰۲۷');
});

describeOnPlatform('ios', () => {
  test('Persian dates name a calendar that NSCalendar has', () => {
    expect(getDateTimeFormat('fa').resolvedOptions().calendar).toBe('iso8601');
  });
});
