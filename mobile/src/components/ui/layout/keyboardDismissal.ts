import { Platform } from 'react-native';

/** iOS has no key that hides the keyboard, so a drag must. A browser cannot tell a drag from other scrolling. */
export const LIST_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.select({ native: 'on-drag' as const }),
} as const;
