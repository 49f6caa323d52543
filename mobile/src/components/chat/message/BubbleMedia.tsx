import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { MediaGrid, type MediaSource } from '../../media';

interface BubbleMediaProps {
  media: MediaSource;
  /** Nothing precedes it in the bubble, so it extends into the top padding. */
  isFirstChild: boolean;
  overlay?: ReactNode;
  onLongPress: () => void;
}

export function BubbleMedia({
  media,
  isFirstChild,
  overlay,
  onLongPress,
}: BubbleMediaProps) {
  return (
    <View style={[styles.frame, isFirstChild && styles.first]}>
      <MediaGrid items={[media]} onLongPress={onLongPress} />
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.sm, marginVertical: spacing.xxs },
  first: { marginTop: -spacing.xs },
});
