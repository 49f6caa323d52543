import type { ProfileUpdate } from '@homefolk/contract';
import { MIN_AGE } from '@homefolk/contract/rules/age';
import {
  getBirthDateError,
  isValidArrivalYear,
} from '@homefolk/contract/rules/profileDates';
import { ApiError } from '../../apiError';

function createImplausibleError(field: keyof ProfileUpdate): ApiError {
  return new ApiError(
    'invalid_input',
    `${field} is in the future or too far in the past`,
    { fields: { [field]: 'implausible' } },
  );
}

/** Checks the fields whose valid range depends on today's date, which a schema does not know. */
export function validateProfileDates(
  { birthDate, arrivalYear }: ProfileUpdate,
  now: Date,
): void {
  const birthDateError = birthDate && getBirthDateError(birthDate, now);
  if (birthDateError === 'underage') {
    throw new ApiError('underage', `birthDate gives an age below ${MIN_AGE}`, {
      fields: { birthDate: birthDateError },
    });
  }
  if (birthDateError) {
    throw createImplausibleError('birthDate');
  }
  if (
    typeof arrivalYear === 'number' &&
    !isValidArrivalYear(arrivalYear, now)
  ) {
    throw createImplausibleError('arrivalYear');
  }
}
