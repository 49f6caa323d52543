import type { Me, MediaRef } from '@homefolk/contract';
import type { LookingFor } from '@homefolk/contract/rules/profile';
import { extractDigits } from '@homefolk/contract/rules/signIn';

/** A date as typed, in digits of any script. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

/** The values that onboarding and Edit profile collect. It is serializable as JSON. */
export interface ProfileForm {
  firstName: string;
  birthDate: DateParts;
  homeCountry: string | null;
  cultureTags: string[];
  languages: string[];
  lookingFor: LookingFor[];
  photos: MediaRef[];
  bio: string;
  profession: string;
  arrivalYear: string;
  bornHere: boolean;
}

export const EMPTY_PROFILE_FORM: ProfileForm = {
  firstName: '',
  birthDate: { day: '', month: '', year: '' },
  homeCountry: null,
  cultureTags: [],
  languages: [],
  lookingFor: [],
  photos: [],
  bio: '',
  profession: '',
  arrivalYear: '',
  bornHere: false,
};

/** Returns `parts` as YYYY-MM-DD, or null if they name no calendar date. */
export function parseDateParts(parts: DateParts): string | null {
  const year = extractDigits(parts.year);
  const month = extractDigits(parts.month).padStart(2, '0');
  const day = extractDigits(parts.day).padStart(2, '0');
  const isoDate = `${year}-${month}-${day}`;
  if (!/^\d{4}-\d{2}-\d{2}$/.test(isoDate)) {
    return null;
  }
  // Date.UTC carries 31 April over to 1 May, so an invalid date does not survive the round trip.
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.toISOString().startsWith(isoDate) ? isoDate : null;
}

export function toProfileForm(me: Me): ProfileForm {
  const [year = '', month = '', day = ''] = me.birthDate?.split('-') ?? [];
  return {
    firstName: me.firstName,
    birthDate: { day, month, year },
    homeCountry: me.homeCountry,
    cultureTags: me.cultureTags,
    languages: me.languages,
    lookingFor: me.lookingFor,
    photos: me.photos,
    bio: me.bio,
    profession: me.profession ?? '',
    arrivalYear: String(me.arrivalYear ?? ''),
    bornHere: me.bornHere,
  };
}

/** Converts the fields that onboarding collects to their API form. */
export function toRequiredFields(form: ProfileForm) {
  return {
    firstName: form.firstName,
    birthDate: parseDateParts(form.birthDate) ?? '',
    homeCountry: form.homeCountry ?? '',
    cultureTags: form.cultureTags,
    languages: form.languages,
    lookingFor: form.lookingFor,
    photoKeys: form.photos.map(photo => photo.key),
    bio: form.bio,
  };
}

export function toProfileFields(form: ProfileForm) {
  const { profession, arrivalYear, bornHere } = form;
  const hasArrivalYear = !bornHere && arrivalYear.trim() !== '';
  return {
    ...toRequiredFields(form),
    profession,
    arrivalYear: hasArrivalYear ? Number(extractDigits(arrivalYear)) : null,
    bornHere,
  };
}

/** Returns the API fields in which `form` differs from `savedForm`. */
export function getChangedFields(
  savedForm: ProfileForm,
  form: ProfileForm,
): Partial<ReturnType<typeof toProfileFields>> {
  const savedFields: Record<string, unknown> = toProfileFields(savedForm);
  return Object.fromEntries(
    Object.entries(toProfileFields(form)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedFields[name]),
    ),
  );
}
