import { createContext, useContext } from 'react';
import type { ColorName } from '../../../theme';

type BubblePalette = Record<
  'background' | 'inset' | 'text' | 'softText' | 'accent',
  ColorName
>;

export const BUBBLE_PALETTES = {
  own: {
    background: 'brand',
    inset: 'brandInset',
    text: 'onBrand',
    softText: 'onBrand',
    accent: 'onBrand',
  },
  received: {
    background: 'card',
    inset: 'brandWash',
    text: 'ink',
    softText: 'inkSoft',
    accent: 'brand',
  },
  highlighted: {
    background: 'goldWash',
    inset: 'card',
    text: 'ink',
    softText: 'inkSoft',
    accent: 'gold',
  },
} satisfies Record<string, BubblePalette>;

export const BubblePaletteContext = createContext<BubblePalette>(
  BUBBLE_PALETTES.received,
);

export function useBubblePalette(): BubblePalette {
  return useContext(BubblePaletteContext);
}
