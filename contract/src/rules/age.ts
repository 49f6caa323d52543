export const MIN_AGE = 17;
export const ADULT_AGE = 18;

/** Returns the completed years from `birthDate` (YYYY-MM-DD) to the UTC date of `now`. */
export function calculateAge(birthDate: string, now: Date): number {
  const today = now.toISOString().slice(0, 10);
  const yearDifference =
    Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
