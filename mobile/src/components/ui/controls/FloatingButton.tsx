import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing, useTheme } from '../../../theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets scrolled content clear the button. */
export const FLOATING_BUTTON_CLEARANCE =
  sizes.floatingButton + 2 * spacing.gutter;

interface FloatingButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function FloatingButton({
  label,
  icon = Plus,
  onPress,
}: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.brand }]}
    >
      <Icon icon={icon} size={26} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
});
