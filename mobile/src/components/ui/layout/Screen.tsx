import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../../theme';
import { OfflineBanner } from '../states/OfflineBanner';
import { useFooterDivider } from './useFooterDivider';

/** The room kept below a focused field for its error and counter. */
const FIELD_NOTES_CLEARANCE = 48;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the children inside the page's gutters. Otherwise they fill the screen edge to edge. */
  isScrollable?: boolean;
  /** The colour behind the header, the footer and the system bars. */
  barColor?: 'canvas' | 'card';
  contentStyle?: StyleProp<ViewStyle>;
  footerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable,
  barColor = 'canvas',
  contentStyle,
  footerStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { dividerStyle, scrollViewProps } = useFooterDivider(barColor);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors[barColor] }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        {header}
        <OfflineBanner />
        <View
          style={[
            styles.fill,
            { backgroundColor: colors.canvas },
            !isScrollable && contentStyle,
          ]}
        >
          {isScrollable ? (
            <KeyboardAwareScrollView
              {...scrollViewProps}
              bottomOffset={footerHeight + FIELD_NOTES_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              tabIndex={0}
              contentContainerStyle={[styles.scrollContent, contentStyle]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View
            onLayout={
              isScrollable
                ? event => setFooterHeight(event.nativeEvent.layout.height)
                : undefined
            }
            style={[styles.footer, isScrollable && dividerStyle, footerStyle]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
