import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useDirection } from '../../../i18n';
import { MOTION_DURATION_MS, radii, useTheme } from '../../../theme';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** The picture of a switch. React Native's Switch cannot follow a direction that changes at run time. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? travel : 0;
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(offset, { duration: MOTION_DURATION_MS }) },
      ],
    }),
    [offset],
  );

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.brand : colors.outline },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.card }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
