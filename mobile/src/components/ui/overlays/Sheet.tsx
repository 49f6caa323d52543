import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { SurfaceContext } from '../layout/surface';
import { useFooterDivider } from '../layout/useFooterDivider';
import { Text } from '../text/Text';
import { Overlay } from './Overlay';
import { useSheetLayer } from './SheetProvider';
import { useDragToClose } from './useDragToClose';

interface SheetProps {
  title?: string;
  /** Stays at the foot of the sheet, above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, and leaves scrolling and gutters to the children. For long lists. */
  isFullHeight?: boolean;
  /** Replaces closing when the member dismisses the sheet, for example to ask about typed text. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** The frame of a bottom sheet. Render it through `useSheets().showSheet`. */
export function Sheet({
  title,
  footer,
  isFullHeight,
  onRequestClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { close } = useSheetLayer();
  const requestClose = onRequestClose ?? close;
  const { dragGesture, dragStyle } = useDragToClose(requestClose);
  const { dividerStyle, scrollViewProps } = useFooterDivider('card');

  return (
    <Overlay
      label={title ?? t('more')}
      transition="slide"
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.gutter }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.grip, { backgroundColor: colors.line }]} />
              {title ? (
                <Row style={styles.titleRow}>
                  <Text
                    variant="sheetTitle"
                    role="heading"
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    label={t('close')}
                    color="inkSoft"
                    onPress={requestClose}
                  />
                </Row>
              ) : null}
            </View>
          </GestureDetector>
          <SurfaceContext value="card">
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                {...scrollViewProps}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View style={[styles.footer, dividerStyle]}>{footer}</View>
            ) : null}
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  fill: { flex: 1 },
  header: { minHeight: spacing.gutter, paddingTop: spacing.md },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: radii.pill },
  titleRow: {
    paddingStart: spacing.gutter,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
