import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

interface ChipGroupProps {
  /** The accessible name. */
  label?: string;
  role?: 'group' | 'radiogroup';
  /** Keeps the chips on one line that scrolls through the page's gutters. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'group',
  isScrollable,
  children,
}: ChipGroupProps) {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.singleLine : styles.wrapped]}
    >
      {children}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xxs },
  singleLine: { paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
});
