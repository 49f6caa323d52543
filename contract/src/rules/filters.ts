import type {
  AdvancedFilters,
  FilterChanges,
  FilterPrefs,
} from '../api/discovery';
import { MIN_AGE } from './age';

export const DISTANCE_LIMITS_KM = { min: 1, max: 500 };
/** The maximum stands for that age and older. */
export const AGE_FILTER_LIMITS = { min: MIN_AGE, max: 99 };
export const ARRIVAL_YEAR_FILTER_LIMITS = { min: 1900, max: 2100 };

export const DEFAULT_ADVANCED_FILTERS: AdvancedFilters = {
  cultureTags: [],
  arrivalYearMin: null,
  arrivalYearMax: null,
  profession: null,
  recentlyActive: false,
};

export const DEFAULT_FILTERS: FilterPrefs = {
  maxDistanceKm: 100,
  ageMin: AGE_FILTER_LIMITS.min,
  ageMax: AGE_FILTER_LIMITS.max,
  languages: [],
  lookingFor: [],
  verifiedOnly: false,
  homeCountryOnly: false,
  advanced: DEFAULT_ADVANCED_FILTERS,
};

/** A null bound leaves that end of the range open. */
export function isRangeOrdered(
  min: number | null,
  max: number | null,
): boolean {
  return min === null || max === null || min <= max;
}

export function countAdvancedFilters(advanced: AdvancedFilters): number {
  return [
    advanced.cultureTags.length > 0,
    advanced.arrivalYearMin !== null || advanced.arrivalYearMax !== null,
    advanced.profession !== null,
    advanced.recentlyActive,
  ].filter(Boolean).length;
}

/** Advanced filters stay saved without premium, but have no effect. */
export function getEffectiveFilters(
  filters: FilterPrefs,
  isPremium: boolean,
): FilterPrefs {
  return isPremium
    ? filters
    : { ...filters, advanced: DEFAULT_ADVANCED_FILTERS };
}

/** Counts the filters in use, apart from distance. */
export function countActiveFilters(filters: FilterPrefs): number {
  const basicFilterCount = [
    filters.ageMin > AGE_FILTER_LIMITS.min ||
      filters.ageMax < AGE_FILTER_LIMITS.max,
    filters.languages.length > 0,
    filters.lookingFor.length > 0,
    filters.verifiedOnly,
    filters.homeCountryOnly,
  ].filter(Boolean).length;
  return basicFilterCount + countAdvancedFilters(filters.advanced);
}

export function mergeFilters(
  filters: FilterPrefs,
  changes: FilterChanges,
): FilterPrefs {
  return {
    ...filters,
    ...changes,
    advanced: { ...filters.advanced, ...changes.advanced },
  };
}
