import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../../theme';
import { BUBBLE_PALETTES, BubblePaletteContext } from './bubblePalette';

const LONG_PRESS_DELAY_MS = 350;

interface BubbleProps {
  isOwn: boolean;
  isHighlighted?: boolean;
  /** For content without a width of its own: a photo, a video or a poll. */
  hasFixedWidth?: boolean;
  onLongPress?: () => void;
  children: ReactNode;
}

export function Bubble({
  isOwn,
  isHighlighted,
  hasFixedWidth,
  onLongPress,
  children,
}: BubbleProps) {
  const { colors } = useTheme();
  const side = isOwn ? 'own' : 'received';
  const palette = BUBBLE_PALETTES[isHighlighted ? 'highlighted' : side];

  return (
    <Pressable
      role="article"
      // An accessible parent would hide the links and buttons inside it from VoiceOver.
      accessible={false}
      tabIndex={-1}
      testID={isHighlighted ? 'highlighted-message' : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        styles[side],
        hasFixedWidth && styles.fixedWidth,
        { backgroundColor: colors[palette.background] },
      ]}
    >
      <BubblePaletteContext value={palette}>{children}</BubblePaletteContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.bubble,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: radii.small },
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: radii.small,
    boxShadow: shadows.card,
  },
  fixedWidth: { width: 272 },
});
