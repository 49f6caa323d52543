import {
  I18nManager,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../../../i18n';
import { useTheme, type ColorName } from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'brand',
  trackColor = 'line',
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // Bar fills in the direction of I18nManager, which is fixed when the app starts.
  const isMirrored = (useDirection() === 'rtl') !== Boolean(I18nManager.isRTL);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[isMirrored && styles.mirrored, style]}
    >
      <Bar
        progress={progress}
        width={null}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
        animated={!isMotionReduced}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
