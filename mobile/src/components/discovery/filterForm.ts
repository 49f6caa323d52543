import type { AdvancedFilters, FilterPrefs } from '@homefolk/contract';
import {
  AGE_FILTER_LIMITS,
  ARRIVAL_YEAR_FILTER_LIMITS,
  isRangeOrdered,
} from '@homefolk/contract/rules/filters';
import { PROFESSION_LIMITS } from '@homefolk/contract/rules/profile';
import {
  foldDigits,
  getTextLengthError,
  normalizeName,
} from '@homefolk/contract/rules/text';

/** Two numbers as typed. An empty text leaves that end of the range open. */
export interface RangeText {
  min: string;
  max: string;
}

export interface FilterForm
  extends
    Omit<FilterPrefs, 'ageMin' | 'ageMax' | 'advanced'>,
    Pick<AdvancedFilters, 'cultureTags' | 'recentlyActive'> {
  age: RangeText;
  arrivalYear: RangeText;
  profession: string;
}

export type TypedField = 'age' | 'arrivalYear' | 'profession';

export interface FilterFieldsProps {
  form: FilterForm;
  invalidFields: TypedField[];
  onChange: (changes: Partial<FilterForm>) => void;
}

/** Returns null for empty text, and NaN for text that is not a whole number. */
function parseBound(text: string): number | null {
  const digits = foldDigits(text).trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function isValidRange(
  range: RangeText,
  limits: { min: number; max: number },
): boolean {
  const min = parseBound(range.min);
  const max = parseBound(range.max);
  const isWithinLimits = [min, max].every(
    bound => bound === null || (bound >= limits.min && bound <= limits.max),
  );
  return isWithinLimits && isRangeOrdered(min, max);
}

export function listInvalidFields(form: FilterForm): TypedField[] {
  const invalidFields: TypedField[] = [];
  if (!isValidRange(form.age, AGE_FILTER_LIMITS)) {
    invalidFields.push('age');
  }
  if (!isValidRange(form.arrivalYear, ARRIVAL_YEAR_FILTER_LIMITS)) {
    invalidFields.push('arrivalYear');
  }
  if (getTextLengthError(form.profession, PROFESSION_LIMITS) === 'too_long') {
    invalidFields.push('profession');
  }
  return invalidFields;
}

export function toFilterForm({
  ageMin,
  ageMax,
  advanced,
  ...filters
}: FilterPrefs): FilterForm {
  return {
    ...filters,
    age: {
      min: ageMin === AGE_FILTER_LIMITS.min ? '' : String(ageMin),
      max: ageMax === AGE_FILTER_LIMITS.max ? '' : String(ageMax),
    },
    arrivalYear: {
      min: String(advanced.arrivalYearMin ?? ''),
      max: String(advanced.arrivalYearMax ?? ''),
    },
    profession: advanced.profession ?? '',
    cultureTags: advanced.cultureTags,
    recentlyActive: advanced.recentlyActive,
  };
}

/** Converts a form that has no invalid field. */
export function toFilterPrefs({
  age,
  arrivalYear,
  profession,
  cultureTags,
  recentlyActive,
  ...filters
}: FilterForm): FilterPrefs {
  return {
    ...filters,
    ageMin: parseBound(age.min) ?? AGE_FILTER_LIMITS.min,
    ageMax: parseBound(age.max) ?? AGE_FILTER_LIMITS.max,
    advanced: {
      cultureTags,
      arrivalYearMin: parseBound(arrivalYear.min),
      arrivalYearMax: parseBound(arrivalYear.max),
      profession: normalizeName(profession) || null,
      recentlyActive,
    },
  };
}
