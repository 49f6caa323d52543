import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { IconButton, ProgressBar } from '../ui';

interface UploadOverlayProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
  onCancel?: () => void;
}

/** Covers its parent while a photo or video uploads. */
export function UploadOverlay({
  progress,
  style,
  onCancel,
}: UploadOverlayProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: colors.scrim },
        style,
      ]}
    >
      {onCancel && (
        <IconButton
          icon={X}
          label={t('cancelUpload')}
          variant="overlay"
          onPress={onCancel}
        />
      )}
      <ProgressBar
        progress={progress}
        label={t('uploading')}
        color="onMedia"
        trackColor="mediaScrim"
        style={styles.progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  progress: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: spacing.md,
  },
});
