import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MOTION_DURATION_MS,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

const KINDS = {
  success: { icon: CircleCheck, foreground: 'canvas', background: 'ink' },
  info: { icon: Info, foreground: 'canvas', background: 'ink' },
  error: { icon: CircleAlert, foreground: 'onAlert', background: 'alert' },
} as const;

export interface ToastContent {
  message: string;
  kind: keyof typeof KINDS;
  action?: { label: string; onPress: () => void };
}

/** Sits under the header, clear of the keyboard and the main button. Only its action takes touches. */
export function Toast({
  message,
  kind,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, foreground, background } = KINDS[kind];

  return (
    <Animated.View
      pointerEvents="box-none"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[
        styles.toast,
        {
          top: insets.top + sizes.header + spacing.md,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Row
        accessible
        role={kind === 'error' ? 'alert' : 'status'}
        gap="md"
        style={styles.content}
      >
        <Icon icon={icon} color={foreground} />
        <Text color={foreground} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text
            variant="bodyStrong"
            color={foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    minHeight: sizes.button,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  content: {
    pointerEvents: 'none',
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
