import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../../theme';

/** Draws a line above a fixed footer while the scroll view before it holds more than fits. */
export function useFooterDivider(footerColor: ColorName) {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight >= 1;
  // The width is constant, so that the line itself cannot cause the overflow.
  const dividerStyle: ViewStyle = {
    borderTopWidth: 1,
    borderTopColor: colors[isOverflowing ? 'line' : footerColor],
  };

  return {
    dividerStyle,
    scrollViewProps: {
      onLayout: (event: LayoutChangeEvent) =>
        setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) =>
        setContentHeight(height),
    },
  };
}
