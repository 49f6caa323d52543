import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { ChoiceIndicator, SelectionTouchable, Text } from '../../ui';
import { FieldError } from '../FieldError';

interface ConsentCheckboxProps {
  label: string;
  isChecked: boolean;
  error?: string;
  onChange: (isChecked: boolean) => void;
}

export function ConsentCheckbox({
  label,
  isChecked,
  error,
  onChange,
}: ConsentCheckboxProps) {
  return (
    <View>
      <SelectionTouchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <ChoiceIndicator shape="checkbox" isSelected={isChecked} />
        <Text variant="chip" style={styles.label}>
          {label}
        </Text>
      </SelectionTouchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
