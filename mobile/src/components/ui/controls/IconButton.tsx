import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import {
  radii,
  shadows,
  sizes,
  useTheme,
  type ColorName,
} from '../../../theme';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'raised' | 'primary' | 'tonal' | 'overlay';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  plain: { foreground: 'ink' },
  raised: { foreground: 'brand', background: 'card' },
  primary: { foreground: 'onBrand', background: 'brand' },
  tonal: { foreground: 'brand', background: 'brandWash' },
  overlay: { foreground: 'onMedia', background: 'mediaScrim' },
};

interface IconButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled' | 'onPress'
> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badgeCount = 0,
  isFilled,
  isDisabled,
  style,
  onPress,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={background ? 20 : 22}
        color={color ?? foreground}
        isFilled={isFilled}
      />
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { boxShadow: shadows.card },
  badge: { position: 'absolute', top: -2, end: -2 },
});
