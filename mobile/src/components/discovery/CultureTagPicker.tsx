import {
  CULTURE_TAG_LIMITS,
  formatCustomCultureTag,
  getCultureTagKey,
  isValidCultureTag,
} from '@homefolk/contract/rules/cultureTags';
import { MAX_CULTURE_TAG_COUNT } from '@homefolk/contract/rules/profile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  searchOptions,
  SUGGESTED_CULTURE_TAGS,
  useCultureTagOptions,
  useReferenceNames,
} from '../../data';
import {
  MAX_CHIP_MATCH_COUNT,
  SearchableChips,
  type ChipSearchResult,
} from './SearchableChips';

interface CultureTagPickerProps {
  value: readonly string[];
  homeCountry?: string | null;
  onChange: (tags: string[]) => void;
}

export function CultureTagPicker({
  value,
  homeCountry,
  onChange,
}: CultureTagPickerProps) {
  const { t } = useTranslation('discovery');
  const { getCultureTagName } = useReferenceNames();
  const options = useCultureTagOptions();
  const curatedTagsByKey = useMemo(
    () =>
      new Map(
        options.flatMap(option => [
          [getCultureTagKey(option.value), option.value],
          [getCultureTagKey(option.label), option.value],
        ]),
      ),
    [options],
  );

  function searchTags(query: string): ChipSearchResult {
    const matches = searchOptions(options, query, MAX_CHIP_MATCH_COUNT).map(
      option => option.value,
    );
    const key = getCultureTagKey(query);
    const existingTag =
      curatedTagsByKey.get(key) ??
      value.find(tag => getCultureTagKey(tag) === key);
    if (existingTag) {
      return { matches: [...new Set([existingTag, ...matches])] };
    }
    return isValidCultureTag(query)
      ? { matches, newValue: formatCustomCultureTag(query) }
      : { matches };
  }

  return (
    <SearchableChips
      value={value}
      onChange={onChange}
      searchLabel={t('pickers.searchCultures')}
      noMatchMessage={t('pickers.invalidCulture', {
        max: CULTURE_TAG_LIMITS.max,
      })}
      suggestions={SUGGESTED_CULTURE_TAGS[homeCountry ?? ''] ?? []}
      maxCount={MAX_CULTURE_TAG_COUNT}
      getLabel={getCultureTagName}
      searchValues={searchTags}
    />
  );
}
