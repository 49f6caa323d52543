import { toInstant, toWallTime } from '@homefolk/contract/rules/wallTime';

const CASES = [
  ['Europe/London', '2027-01-10', 14 * 60, '2027-01-10T14:00:00.000Z'],
  ['Europe/London', '2027-07-10', 14 * 60, '2027-07-10T13:00:00.000Z'],
  ['Europe/London', '2027-03-28', 12 * 60, '2027-03-28T11:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-10', 0, '2027-01-09T18:15:00.000Z'],
  ['Pacific/Auckland', '2027-01-01', 30, '2026-12-31T11:30:00.000Z'],
  ['America/Los_Angeles', '2027-12-31', 23 * 60, '2028-01-01T07:00:00.000Z'],
];

test.each(CASES)(
  'in %s, %s at minute %d is %s',
  (timeZone, date, minuteOfDay, instant) => {
    expect(toInstant({ date, minuteOfDay }, timeZone).toISOString()).toBe(
      instant,
    );
    expect(toWallTime(new Date(instant), timeZone)).toEqual({
      date,
      minuteOfDay,
    });
  },
);

test('a time that daylight saving skips moves forward', () => {
  const instant = toInstant(
    { date: '2027-03-28', minuteOfDay: 150 },
    'Europe/Berlin',
  );

  expect(toWallTime(instant, 'Europe/Berlin').minuteOfDay).toBe(210);
});

test('a time that daylight saving repeats is its first occurrence', () => {
  const instant = toInstant(
    { date: '2027-10-31', minuteOfDay: 150 },
    'Europe/Berlin',
  );

  expect(instant.toISOString()).toBe('2027-10-31T00:30:00.000Z');
});
