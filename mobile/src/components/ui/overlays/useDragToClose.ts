import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export function useDragToClose(onRequestClose: () => void) {
  const offset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onRequestClose);
      }
      offset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );

  return { dragGesture, dragStyle };
}
