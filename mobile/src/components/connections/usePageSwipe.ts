import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDirection } from '../../i18n';
import { MOTION_DURATION_MS } from '../../theme';

const ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const FLING_DURATION_SEC = 0.2;
const TIMING = { duration: MOTION_DURATION_MS };

/** Horizontal paging by gesture. A paging ScrollView reports different offsets on each platform in right-to-left layouts. */
export function usePageSwipe(pageCount: number) {
  const [pageIndex, setPageIndex] = useState(0);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const pageStep = useDirection() === 'rtl' ? -pageWidth : pageWidth;
  const fractionalIndex = useSharedValue(0);

  function showPage(index: number) {
    const targetIndex = clamp(index, 0, pageCount - 1);
    fractionalIndex.set(withTiming(targetIndex, TIMING));
    setPageIndex(targetIndex);
  }

  const gesture = usePanGesture({
    enabled: pageCount > 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      fractionalIndex.set(
        clamp(pageIndex - event.translationX / pageStep, 0, pageCount - 1),
      );
    },
    onDeactivate: event => {
      'worklet';
      const distance =
        event.translationX + event.velocityX * FLING_DURATION_SEC;
      scheduleOnRN(
        showPage,
        pageIndex - clamp(Math.round(distance / pageStep), -1, 1),
      );
    },
  });
  const trackStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: -fractionalIndex.get() * pageStep }] }),
    [fractionalIndex, pageStep],
  );

  return {
    pageIndex,
    pageStep,
    gesture,
    trackStyle,
    showPage,
    onLayout: (event: LayoutChangeEvent) =>
      setPageWidth(event.nativeEvent.layout.width),
  };
}
