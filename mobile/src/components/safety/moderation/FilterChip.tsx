import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Chip, ChoiceRow, Sheet, useSheets } from '../../ui';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Value[];
  /** Undefined when the filter is off. */
  value: Value | undefined;
  getLabel: (option: Value | undefined) => string;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  title,
  options,
  value,
  getLabel,
  onChange,
}: FilterChipProps<Value>) {
  const { showSheet } = useSheets();

  function openOptions() {
    void showSheet(close => (
      <Sheet title={title}>
        <View role="radiogroup" aria-label={title}>
          {[undefined, ...options].map(option => (
            <ChoiceRow
              key={String(option)}
              role="radio"
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => {
                onChange(option);
                close();
              }}
            />
          ))}
        </View>
      </Sheet>
    ));
  }

  return (
    <Chip
      role="button"
      label={getLabel(value)}
      trailingIcon={ChevronDown}
      isSelected={value !== undefined}
      onPress={openOptions}
    />
  );
}
