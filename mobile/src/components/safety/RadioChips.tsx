import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip, ChipGroup, Text } from '../ui';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <ChipGroup label={label} role="radiogroup">
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
});
