import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

/** Stands for a video without downloading any of it. */
export function VideoPoster({ durationSec }: { durationSec?: number | null }) {
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.poster,
        { backgroundColor: colors.videoPoster },
      ]}
    >
      <View style={[styles.playMark, { backgroundColor: colors.onMedia }]}>
        <Icon icon={Play} color="videoPoster" isFilled />
      </View>
      {durationSec ? (
        <Text variant="badge" color="onMedia" style={styles.duration}>
          {formatDuration(durationSec)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', justifyContent: 'center' },
  playMark: { padding: 14, borderRadius: radii.pill },
  duration: { position: 'absolute', start: spacing.md, bottom: spacing.sm },
});
