import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineRow } from './timelineRows';

/** Within this distance of its end, the list follows new messages. */
const FOLLOW_DISTANCE = 80;

interface FollowOptions {
  hasNewer: boolean;
  /** The list opens at a chosen row rather than at its end. */
  hasTarget: boolean;
}

/**
 * Keeps the list at its end until the member scrolls up. FlashList's autoscroll stops when a burst
 * of messages grows the list between its own scroll and the resulting scroll event.
 */
export function useFollowNewest(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  { hasNewer, hasTarget }: FollowOptions,
) {
  const [isFollowing, setIsFollowing] = useState(!hasNewer && !hasTarget);
  const previousOffsetRef = useRef(0);
  const rowsHeightRef = useRef<number>(undefined);

  function updateFollowing(
    offset: number,
    contentHeight: number,
    listHeight: number,
  ) {
    if (contentHeight - offset - listHeight <= FOLLOW_DISTANCE) {
      setIsFollowing(!hasNewer);
    } else if (offset < previousOffsetRef.current) {
      setIsFollowing(false);
    }
    previousOffsetRef.current = offset;
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    updateFollowing(
      contentOffset.y,
      contentSize.height,
      layoutMeasurement.height,
    );
  }

  // A list that fits the screen emits no scroll event.
  function handleLoad() {
    const list = listRef.current;
    if (list) {
      updateFollowing(
        previousOffsetRef.current,
        list.getChildContainerDimensions().height,
        list.getWindowSize().height,
      );
    }
  }

  function handleResize() {
    if (isFollowing) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  // `onContentSizeChange` comes after the paint, which would leave a new row out of view until then.
  function handleCommit() {
    const rowsHeight = listRef.current?.getChildContainerDimensions().height;
    if (rowsHeight !== rowsHeightRef.current) {
      rowsHeightRef.current = rowsHeight;
      handleResize();
    }
  }

  return {
    isFollowing,
    listHandlers: {
      onScroll: handleScroll,
      onLoad: handleLoad,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
      onCommitLayoutEffect: handleCommit,
    },
  };
}
