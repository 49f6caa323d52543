import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../../theme';
import { Icon } from '../display/Icon';
import { useControlColor } from '../layout/surface';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tonal'
  | 'plain'
  | 'destructive'
  | 'destructiveTonal';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'ink', border: 'line' },
  tonal: { foreground: 'brand', background: 'brandWash' },
  plain: { foreground: 'brand' },
  destructive: { foreground: 'onAlert', background: 'alert' },
  destructiveTonal: { foreground: 'alert', background: 'alertWash' },
};

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled' | 'onPress'
> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { foreground, background, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && [
          styles.bordered,
          { backgroundColor: controlColor, borderColor: colors[border] },
        ],
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          size={size === 'small' ? 18 : 20}
          color={foreground}
        />
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'rowTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
