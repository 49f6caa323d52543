import { createContext, useContext } from 'react';
import { useTheme } from '../../../theme';

export const SurfaceContext = createContext<'canvas' | 'card'>('canvas');

/** Returns the colour behind the component, so that a field can stand out from it. */
export function useSurface() {
  return useContext(SurfaceContext);
}

/** Returns the fill that sets an outlined control apart from its surface. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useSurface() === 'card' ? colors.canvas : colors.card;
}
