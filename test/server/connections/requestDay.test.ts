import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCurrentRequestDay } from '../../../server/src/services/connections/requestDay';

test.each([
  ['America/Los_Angeles', '2030-01-15T07:59:59Z', '2030-01-15T08:00:00Z'],
  ['Asia/Kathmandu', '2030-01-15T12:00:00Z', '2030-01-15T18:15:00Z'],
  ['Europe/London', '2030-03-31T00:00:00Z', '2030-03-31T23:00:00Z'],
  ['Europe/London', '2030-10-26T23:00:00Z', '2030-10-28T00:00:00Z'],
])(
  'in %s, the day that contains %s ends at %s',
  (timeZone, now, expectedEnd) => {
    const { dayEndsAt } = getCurrentRequestDay(
      undefined,
      timeZone,
      new Date(now),
    );

    expect(dayEndsAt).toEqual(new Date(expectedEnd));
  },
);

test('no sequence of time zone changes makes a day shorter than 24 hours', () => {
  const zoneChange = fc.record({
    timeZone: fc.constantFrom(
      'Pacific/Pago_Pago',
      'America/Caracas',
      'Atlantic/Cape_Verde',
      'UTC',
      'Africa/Lagos',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
    ),
    delayMs: fc.nat(30 * HOUR_MS),
  });

  fc.assert(
    fc.property(fc.array(zoneChange), changes => {
      let day = getCurrentRequestDay(undefined, 'UTC', new Date('2030-01-15'));
      for (const { timeZone, delayMs } of changes) {
        const previousEndMs = day.dayEndsAt.getTime();
        day = getCurrentRequestDay(
          day,
          timeZone,
          new Date(previousEndMs + delayMs),
        );
        expect(day.dayEndsAt.getTime() - previousEndMs).toBeGreaterThanOrEqual(
          DAY_MS,
        );
      }
    }),
  );
});
