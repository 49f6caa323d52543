import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip, ChipGroup, SearchField, Text } from '../ui';
import { toggleValue } from '../shared/toggleValue';

export const MAX_CHIP_MATCH_COUNT = 8;

export interface ChipSearchResult {
  matches: string[];
  /** A value that is in no list, which the member may add. */
  newValue?: string;
}

interface SearchableChipsProps {
  searchLabel: string;
  noMatchMessage: string;
  value: readonly string[];
  suggestions: readonly string[];
  maxCount: number;
  getLabel: (value: string) => string;
  searchValues: (query: string) => ChipSearchResult;
  onChange: (value: string[]) => void;
}

/** A multiple choice from a long list: suggestions at first, and matches while the member types. */
export function SearchableChips({
  searchLabel,
  noMatchMessage,
  value,
  suggestions,
  maxCount,
  getLabel,
  searchValues,
  onChange,
}: SearchableChipsProps) {
  const { t } = useTranslation('discovery');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const isFull = value.length >= maxCount;
  const { matches, newValue }: ChipSearchResult = isSearching
    ? searchValues(query)
    : { matches: [...new Set([...suggestions, ...value])] };
  const hasChips = matches.length > 0 || newValue !== undefined;

  function toggleChip(chipValue: string) {
    onChange(toggleValue(value, chipValue));
    setQuery('');
  }

  return (
    <View style={styles.picker}>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <ChipGroup>
        {matches.map(match => (
          <Chip
            key={match}
            label={getLabel(match)}
            isSelected={value.includes(match)}
            isDisabled={isFull && !value.includes(match)}
            onPress={() => toggleChip(match)}
          />
        ))}
        {newValue !== undefined && (
          <Chip
            role="button"
            icon={Plus}
            label={t('pickers.addOwn', { name: newValue })}
            isDisabled={isFull}
            onPress={() => toggleChip(newValue)}
          />
        )}
      </ChipGroup>
      {isSearching && !hasChips && (
        <Text variant="secondary" aria-live="polite">
          {noMatchMessage}
        </Text>
      )}
      {isFull && (
        <Text variant="secondary" aria-live="polite">
          {t('pickers.limitReached', { max: maxCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
