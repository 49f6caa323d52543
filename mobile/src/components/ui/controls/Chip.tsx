import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon } from '../display/Icon';
import { useControlColor } from '../layout/surface';
import { Text } from '../text/Text';
import { SelectionTouchable } from './SelectionTouchable';

interface ChipProps {
  label: string;
  role?: 'checkbox' | 'radio' | 'button';
  'aria-label'?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role = 'checkbox',
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const foreground = isSelected ? 'onBrand' : 'ink';
  const leadingIcon = role === 'checkbox' && isSelected ? Check : icon;

  return (
    <SelectionTouchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: isSelected ? colors.brand : controlColor,
            borderColor: isSelected ? colors.brand : colors.line,
          },
        ]}
      >
        {leadingIcon && (
          <Icon icon={leadingIcon} size={15} color={foreground} />
        )}
        <Text variant="chip" color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={15} color={foreground} />
        )}
      </View>
    </SelectionTouchable>
  );
}

const PILL_INSET = 3;

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: PILL_INSET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * PILL_INSET,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
