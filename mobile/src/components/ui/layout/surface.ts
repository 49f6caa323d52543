import { createContext, useContext } from 'react';

export const SurfaceContext = createContext<'canvas' | 'card'>('canvas');

/** Returns the colour behind the component, so that a field can stand out from it. */
export function useSurface() {
  return useContext(SurfaceContext);
}
