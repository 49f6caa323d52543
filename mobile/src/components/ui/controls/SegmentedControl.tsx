import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { CountBadge } from '../display/CountBadge';
import { Text } from '../text/Text';
import { SelectionTouchable } from './SelectionTouchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, isDark } = useTheme();
  // The selected segment is the lighter one in both appearances.
  const trackColor = isDark ? colors.card : colors.line;
  const selectedColor = isDark ? colors.line : colors.card;

  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <SelectionTouchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: selectedColor },
              ]}
            >
              <Text
                variant="segment"
                color={isSelected ? 'ink' : 'inkSoft'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountBadge count={option.badgeCount ?? 0} />
            </View>
          </SelectionTouchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.field },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - spacing.xs,
  },
  label: { maxWidth: '100%' },
});
