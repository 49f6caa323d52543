import { calculateAge, MIN_AGE } from './age';

const MAX_AGE = 120;
const MIN_ARRIVAL_YEAR = 1900;

/** Checks a well-formed `birthDate` (YYYY-MM-DD) against the age limits. */
export function getBirthDateError(
  birthDate: string,
  now: Date,
): 'implausible' | 'underage' | null {
  const age = calculateAge(birthDate, now);
  if (age < 0 || age > MAX_AGE) {
    return 'implausible';
  }
  return age < MIN_AGE ? 'underage' : null;
}

export function isValidArrivalYear(year: number, now: Date): boolean {
  return year >= MIN_ARRIVAL_YEAR && year <= now.getUTCFullYear();
}
