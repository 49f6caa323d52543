import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDevice } from '../../../device';
import { useDirection } from '../../../i18n';
import { MOTION_DURATION_MS } from '../../../theme';
import { IconTile } from '../../ui';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

function ReplyHint({ distance }: { distance: SharedValue<number> }) {
  const hintStyle = useAnimatedStyle(
    () => ({ opacity: distance.get() / MAX_DISTANCE }),
    [distance],
  );
  return (
    <Animated.View style={[styles.hint, hintStyle]}>
      <IconTile icon={Reply} size={36} />
    </Animated.View>
  );
}

interface SwipeToReplyProps {
  onReply: () => void;
  children: ReactNode;
}

/** The swipe runs towards the start edge, because the opposite one is the system's Back gesture. */
export function SwipeToReply({ onReply, children }: SwipeToReplyProps) {
  const { haptics } = useDevice();
  const sign = useDirection() === 'rtl' ? 1 : -1;
  const distance = useSharedValue(0);
  // Most rows are never swiped, so they do not mount the hint.
  const [hasHint, setHasHint] = useState(false);

  function completeSwipe() {
    haptics.playEffect('selection');
    onReply();
  }

  const gesture = usePanGesture({
    activeOffsetX: sign * ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasHint, true);
    },
    onUpdate: event => {
      'worklet';
      distance.set(clamp(sign * event.translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: () => {
      'worklet';
      if (distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(completeSwipe);
      }
      distance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });
  const contentStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: sign * distance.get() }] }),
    [distance, sign],
  );

  return (
    <View>
      {hasHint && <ReplyHint distance={distance} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
  },
});
