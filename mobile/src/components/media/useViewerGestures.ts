import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;
const TIMING = { duration: MOTION_DURATION_MS };

interface ViewerGestureOptions {
  width: number;
  height: number;
  isEnabled: boolean;
  /** `side` is the physical side of the page to show next: -1 for left, 1 for right. */
  onSwipe: (side: number) => void;
}

/** Pinch or double-tap zooms. A drag moves a zoomed photo, and otherwise moves the pages. */
export function useViewerGestures({
  width,
  height,
  isEnabled,
  onSwipe,
}: ViewerGestureOptions) {
  const zoom = useSharedValue(1);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const swipeX = useSharedValue(0);

  function panBy(deltaX: number, deltaY: number) {
    'worklet';
    const maxX = (width * (zoom.get() - 1)) / 2;
    const maxY = (height * (zoom.get() - 1)) / 2;
    panX.set(clamp(panX.get() + deltaX, -maxX, maxX));
    panY.set(clamp(panY.get() + deltaY, -maxY, maxY));
  }

  function zoomTo(targetZoom: number) {
    'worklet';
    zoom.set(withTiming(targetZoom, TIMING));
    panX.set(withTiming(0, TIMING));
    panY.set(withTiming(0, TIMING));
  }

  const pinch = usePinchGesture({
    enabled: isEnabled,
    onUpdate: event => {
      'worklet';
      zoom.set(clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM));
      panBy(0, 0);
    },
  });

  const doubleTap = useTapGesture({
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      zoomTo(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM);
    },
  });

  const drag = usePanGesture({
    enabled: isEnabled,
    onUpdate: event => {
      'worklet';
      if (zoom.get() > 1) {
        panBy(event.changeX, event.changeY);
      } else if (event.numberOfPointers === 1) {
        swipeX.set(swipeX.get() + event.changeX);
      }
    },
    onDeactivate: () => {
      'worklet';
      if (Math.abs(swipeX.get()) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(swipeX.get()));
      }
      swipeX.set(withTiming(0, TIMING));
    },
  });

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: panX.get() },
        { translateY: panY.get() },
        { scale: zoom.get() },
      ],
    }),
    [panX, panY, zoom],
  );
  const swipeStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: swipeX.get() }] }),
    [swipeX],
  );

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    zoomStyle,
    swipeStyle,
    resetZoom: () => zoomTo(1),
  };
}
