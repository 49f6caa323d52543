import { useCallback } from 'react';
import { useSheets } from '../ui';
import type { MediaSource } from './mediaSource';
import { MediaViewer } from './MediaViewer';

/** Returns a function that opens `items` full screen. */
export function useMediaViewer() {
  const { showSheet } = useSheets();
  return useCallback(
    (items: readonly MediaSource[], initialIndex = 0) =>
      void showSheet(close => (
        <MediaViewer
          items={items}
          initialIndex={initialIndex}
          onClose={close}
        />
      )),
    [showSheet],
  );
}
