import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** Every FlashList's cell. FlashList throws if a row's layout event arrives after the row is removed. */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}
