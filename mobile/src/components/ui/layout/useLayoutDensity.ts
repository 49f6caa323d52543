import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const LARGE_TEXT_SCALE = 1.5;

export function useLayoutDensity() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WINDOW_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}
