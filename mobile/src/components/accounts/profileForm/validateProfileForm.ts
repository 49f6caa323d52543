import {
  BIO_LIMITS,
  FIRST_NAME_LIMITS,
  LANGUAGE_COUNT_LIMITS,
  PHOTO_COUNT_LIMITS,
  PROFESSION_LIMITS,
} from '@homefolk/contract/rules/profile';
import {
  getBirthDateError,
  isValidArrivalYear,
} from '@homefolk/contract/rules/profileDates';
import {
  getTextLengthError,
  normalizeName,
} from '@homefolk/contract/rules/text';
import { i18n } from '../../../i18n';
import { toProfileFields, type ProfileForm } from './profileForm';

/** A translated message for each invalid field. */
export type ProfileErrors = Partial<Record<keyof ProfileForm, string>>;

/** The props of each group of fields that onboarding and Edit profile share. */
export interface ProfileFieldsProps {
  form: ProfileForm;
  errors: ProfileErrors;
  onChange: (changes: Partial<ProfileForm>) => void;
}

const TEXT_LIMITS = [
  ['firstName', FIRST_NAME_LIMITS],
  ['bio', BIO_LIMITS],
  ['profession', PROFESSION_LIMITS],
] as const;

export function validateProfileForm(
  form: ProfileForm,
  unfinishedUploadCount: number,
): ProfileErrors {
  const { t } = i18n;
  const fields = toProfileFields(form);
  const now = new Date();
  const errors: ProfileErrors = {};

  for (const [name, limits] of TEXT_LIMITS) {
    if (getTextLengthError(fields[name], limits) === 'too_long') {
      errors[name] = t('accounts:formErrors.tooLong', { max: limits.max });
    }
  }
  if (!normalizeName(fields.firstName)) {
    errors.firstName = t('accounts:formErrors.firstName');
  }
  const birthDateError = fields.birthDate
    ? getBirthDateError(fields.birthDate, now)
    : 'implausible';
  if (birthDateError === 'underage') {
    errors.birthDate = t('errors:underage');
  } else if (birthDateError) {
    errors.birthDate = t('accounts:formErrors.birthDate');
  }
  if (!fields.homeCountry) {
    errors.homeCountry = t('accounts:formErrors.homeCountry');
  }
  if (fields.languages.length < LANGUAGE_COUNT_LIMITS.min) {
    errors.languages = t('accounts:formErrors.languages');
  }
  if (unfinishedUploadCount > 0) {
    errors.photos = t('accounts:formErrors.uploadUnfinished');
  } else if (fields.photoKeys.length < PHOTO_COUNT_LIMITS.min) {
    errors.photos = t('accounts:formErrors.photos');
  }
  if (
    fields.arrivalYear !== null &&
    !isValidArrivalYear(fields.arrivalYear, now)
  ) {
    errors.arrivalYear = t('accounts:formErrors.arrivalYear');
  }
  return errors;
}
