import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchOptions, useCountryOptions } from '../../data';
import { useLocale } from '../../i18n';
import { ChoiceRow } from '../ui';
import { CountryFlag } from './CountryFlag';
import { SearchResults, SearchSheet } from './SearchSheet';

interface CountryPickerSheetProps {
  title: string;
  selected?: string | null;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

export function CountryPickerSheet({
  title,
  selected,
  onSelect,
  onClose,
}: CountryPickerSheetProps) {
  const { t } = useTranslation('discovery');
  const locale = useLocale();
  const options = useCountryOptions();
  const [query, setQuery] = useState('');
  const sortedOptions = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [...options].sort((a, b) => collator.compare(a.label, b.label));
  }, [options, locale]);
  const matches = useMemo(
    () => (query.trim() ? searchOptions(sortedOptions, query) : sortedOptions),
    [sortedOptions, query],
  );

  return (
    <SearchSheet
      title={title}
      searchLabel={t('pickers.searchCountries')}
      query={query}
      onQueryChange={setQuery}
    >
      <SearchResults
        items={matches}
        emptyMessage={t('pickers.checkSpelling')}
        renderItem={({ value, label }) => (
          <ChoiceRow
            role="radio"
            title={label}
            leading={<CountryFlag countryCode={value} />}
            isSelected={value === selected}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        )}
      />
    </SearchSheet>
  );
}
