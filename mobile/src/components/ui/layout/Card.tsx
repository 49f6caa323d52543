import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { SurfaceContext, useSurface } from './surface';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ onPress, onLongPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    useSurface() === 'card' ? styles.outlined : styles.raised,
    { backgroundColor: colors.card, borderColor: colors.line },
    style,
  ];

  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Touchable
          {...props}
          style={cardStyle}
          onPress={() => onPress()}
          onLongPress={onLongPress}
        />
      ) : (
        <View {...props} style={cardStyle} />
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  // Android 8 and older draw no boxShadow.
  raised: { borderWidth: StyleSheet.hairlineWidth, boxShadow: shadows.card },
  outlined: { borderWidth: 1 },
});
