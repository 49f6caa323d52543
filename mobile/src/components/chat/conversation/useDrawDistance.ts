import { useEffect, useState } from 'react';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
/** About the length of a screen's transition. */
const EXTENSION_DELAY_MS = 400;

/**
 * Keeps a list to its visible rows until just after `isLoaded`. A FlashList that starts from the
 * bottom otherwise mounts the visible rows and those beyond the screen in one render.
 */
export function useDrawDistance(isLoaded: boolean): number {
  const [drawDistance, setDrawDistance] = useState(0);

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    const timer = setTimeout(
      () => setDrawDistance(DRAW_DISTANCE),
      EXTENSION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return drawDistance;
}
