import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../../i18n';
import { useTheme, type ColorName } from '../../../theme';

/** Matches the Lucide icons that point along the reading direction. */
const DIRECTIONAL_ICON_NAME =
  /Left|Right|^(Send|Reply|Forward|LogIn|LogOut|Undo)/;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. Directional icons are mirrored in a right-to-left layout. */
export const Icon = memo(
  ({
    icon: Glyph,
    size = 20,
    color = 'ink',
    strokeWidth = 2,
    isFilled,
  }: IconProps) => {
    const { colors } = useTheme();
    const isMirrored =
      useDirection() === 'rtl' &&
      DIRECTIONAL_ICON_NAME.test(Glyph.displayName ?? '');

    return (
      <View aria-hidden style={isMirrored && styles.mirrored}>
        <Glyph
          size={size}
          color={colors[color]}
          fill={isFilled ? colors[color] : 'none'}
          strokeWidth={strokeWidth}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
