import type { TextDirection } from '@homefolk/contract/rules/text';
import { Platform, type TextStyle } from 'react-native';

/** `start` and `end` follow the layout. `content` is the side at which the paragraph begins. */
export type TextAlignment = 'start' | 'center' | 'end' | 'content';

export function getTextAlign(
  alignment: TextAlignment,
  writingDirection: TextDirection,
  layoutDirection: TextDirection,
): TextStyle['textAlign'] {
  if (alignment === 'center') {
    return 'center';
  }
  const isAtLayoutStart =
    alignment === 'content'
      ? writingDirection === layoutDirection
      : alignment === 'start';
  // In a right-to-left layout, iOS and Android swap 'left' and 'right' themselves.
  const isLeftTheStart = Platform.select({
    native: true,
    default: layoutDirection === 'ltr',
  });
  return isAtLayoutStart === isLeftTheStart ? 'left' : 'right';
}
