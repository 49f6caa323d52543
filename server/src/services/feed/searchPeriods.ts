import { HOUR_MS } from '@homefolk/contract/rules/time';

const GROWTH_FACTOR = 4;
/** From one hour to about seven years. Each period starts at a multiple of its length. */
const PERIOD_LENGTHS_HOURS = Array.from(
  { length: 9 },
  (_, exponent) => GROWTH_FACTOR ** exponent,
);

function getEpochHour(time: Date): number {
  return Math.floor(time.getTime() / HOUR_MS);
}

function getPeriodKey(epochHour: number, lengthHours: number): string {
  return `${lengthHours}:${Math.floor(epochHour / lengthHours)}`;
}

/** Returns the period of each length that contains `time`. */
export function listPeriodsContaining(time: Date): string[] {
  return PERIOD_LENGTHS_HOURS.map(lengthHours =>
    getPeriodKey(getEpochHour(time), lengthHours),
  );
}

/** Returns adjacent periods of growing length, from the hour that contains `time` back to the epoch. */
export function listPeriodsBackFrom(time: Date): string[] {
  const keys: string[] = [];
  let startHour = getEpochHour(time) + 1;
  for (const [index, lengthHours] of PERIOD_LENGTHS_HOURS.entries()) {
    const nextLengthHours = PERIOD_LENGTHS_HOURS[index + 1] ?? Infinity;
    do {
      startHour -= lengthHours;
      keys.push(getPeriodKey(startHour, lengthHours));
    } while (startHour > 0 && startHour % nextLengthHours !== 0);
  }
  return keys;
}
