import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, useTheme } from '../../../theme';
import { useSheetLayer } from './SheetProvider';

const TRANSITIONS = {
  slide: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

/** react-native-modal replaces a duration of 0 with its default. */
const REDUCED_DURATION_MS = 1;

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  transition: keyof typeof TRANSITIONS;
  /** Called for the scrim, Android's Back and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The scrim and the transition of a layer that `showSheet` opened. */
export function Overlay({
  label,
  transition,
  onRequestClose,
  children,
}: OverlayProps) {
  const { colors } = useTheme();
  const { isOpen, unmount } = useSheetLayer();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion()
    ? REDUCED_DURATION_MS
    : MOTION_DURATION_MS;

  return (
    <Modal
      {...TRANSITIONS[transition]}
      isVisible={isOpen}
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onRequestClose()}
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        />
      }
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriver
      onBackButtonPress={onRequestClose}
      onModalHide={unmount}
      style={styles.modal}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={isOpen ? styles.open : styles.closing}
      >
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { flex: 1 },
  open: { flex: 1, pointerEvents: 'box-none' },
  // A second tap must not repeat the action that closed the layer.
  closing: { flex: 1, pointerEvents: 'box-only' },
});
