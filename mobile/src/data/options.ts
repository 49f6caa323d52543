import cultureTagSuggestions from '@homefolk/contract/data/cultureTags/suggestions.json';
import countrySearchKeys from '@homefolk/contract/data/generated/countrySearchKeys.json';
import languageSearchKeys from '@homefolk/contract/data/generated/languageSearchKeys.json';
import languageSuggestions from '@homefolk/contract/data/generated/languageSuggestions.json';
import {
  createSearchKey,
  findMatchingIndexes,
} from '@homefolk/contract/rules/nameSearch';
import { useMemo } from 'react';
import { ENGLISH_NAMES } from './nameTables';
import { useReferenceNames } from './useReferenceNames';

export interface PickerOption {
  value: string;
  label: string;
  searchKey: string;
}

type SuggestionsByCountry = Partial<Record<string, string[]>>;

export const SUGGESTED_CULTURE_TAGS: SuggestionsByCountry =
  cultureTagSuggestions;
export const SUGGESTED_LANGUAGES: SuggestionsByCountry = languageSuggestions;

/** An option is found by its `label` and by the names in `otherNamesKey`. */
function createOption(
  value: string,
  label: string,
  otherNamesKey: string,
): PickerOption {
  return { value, label, searchKey: createSearchKey([label]) + otherNamesKey };
}

export function useCountryOptions(): PickerOption[] {
  const { getCountryName } = useReferenceNames();
  return useMemo(
    () =>
      Object.entries(countrySearchKeys).map(([code, searchKey]) =>
        createOption(code, getCountryName(code), searchKey),
      ),
    [getCountryName],
  );
}

export function useLanguageOptions(): PickerOption[] {
  const { getLanguageName } = useReferenceNames();
  return useMemo(
    () =>
      Object.entries(languageSearchKeys).map(([code, searchKey]) =>
        createOption(code, getLanguageName(code), searchKey),
      ),
    [getLanguageName],
  );
}

export function useCultureTagOptions(): PickerOption[] {
  const { getCultureTagName } = useReferenceNames();
  // A curated tag's id is its English name.
  return useMemo(
    () =>
      Object.keys(ENGLISH_NAMES.cultureTags).map(id =>
        createOption(id, getCultureTagName(id), createSearchKey([id])),
      ),
    [getCultureTagName],
  );
}

export function searchOptions(
  options: PickerOption[],
  query: string,
  maxCount?: number,
): PickerOption[] {
  const searchKeys = options.map(option => option.searchKey);
  return findMatchingIndexes(searchKeys, query, maxCount).flatMap(
    index => options[index] ?? [],
  );
}
