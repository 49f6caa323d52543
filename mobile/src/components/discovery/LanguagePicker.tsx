import { LANGUAGE_COUNT_LIMITS } from '@homefolk/contract/rules/profile';
import { useTranslation } from 'react-i18next';
import {
  searchOptions,
  SUGGESTED_LANGUAGES,
  useLanguageOptions,
  useReferenceNames,
} from '../../data';
import { MAX_CHIP_MATCH_COUNT, SearchableChips } from './SearchableChips';

const WIDELY_SPOKEN_LANGUAGES = ['en', 'fr', 'es', 'ar', 'de'];

interface LanguagePickerProps {
  value: readonly string[];
  homeCountry?: string | null;
  /** Replaces the suggestions that follow from `homeCountry`. */
  suggestions?: readonly string[];
  onChange: (languageCodes: string[]) => void;
}

export function LanguagePicker({
  homeCountry,
  suggestions,
  ...selection
}: LanguagePickerProps) {
  const { t } = useTranslation('discovery');
  const { getLanguageName } = useReferenceNames();
  const options = useLanguageOptions();
  const homeLanguages = SUGGESTED_LANGUAGES[homeCountry ?? ''] ?? [];

  return (
    <SearchableChips
      {...selection}
      searchLabel={t('pickers.searchLanguages')}
      noMatchMessage={t('pickers.checkSpelling')}
      suggestions={
        suggestions ?? [...homeLanguages, ...WIDELY_SPOKEN_LANGUAGES]
      }
      maxCount={LANGUAGE_COUNT_LIMITS.max}
      getLabel={getLanguageName}
      searchValues={query => ({
        matches: searchOptions(options, query, MAX_CHIP_MATCH_COUNT).map(
          option => option.value,
        ),
      })}
    />
  );
}
