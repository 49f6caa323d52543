import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TimelineRow } from './timelineRows';

/** Leaves some of the preceding messages in view above a jump's target. */
const TARGET_POSITION = { viewOffset: -96 };

/**
 * Opens the list at `targetIndex`. FlashList re-estimates the rows above `initialScrollIndex` without
 * moving those below it, so beside tall rows it misses the target until its layout is computed again.
 */
export function useInitialScroll(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  targetIndex: number | undefined,
  isLoaded: boolean,
) {
  const hasTarget = targetIndex !== undefined;
  const scrollToTarget = useEffectEvent(() => {
    if (hasTarget) {
      void listRef.current?.scrollToIndex({
        index: targetIndex,
        ...TARGET_POSITION,
      });
    }
  });
  useEffect(() => {
    if (isLoaded) {
      scrollToTarget();
    }
  }, [isLoaded]);

  return {
    initialScrollProps: hasTarget
      ? {
          initialScrollIndex: targetIndex,
          initialScrollIndexParams: TARGET_POSITION,
        }
      : {},
    /** Must be called before the render in which `isLoaded` becomes true. */
    resetLayout() {
      if (hasTarget) {
        listRef.current?.clearLayoutCacheOnUpdate();
      }
    },
  };
}
