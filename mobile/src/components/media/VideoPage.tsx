import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device';
import { spacing, useTheme } from '../../theme';
import { Button, Icon, Text } from '../ui';
import { useMediaUri, type MediaSource } from './mediaSource';

export function VideoPage({ media }: { media: MediaSource }) {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const { VideoPlayer } = useDevice();
  const uri = useMediaUri(media, 'full');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  if (status === 'failed') {
    return (
      <View style={styles.failure}>
        <Icon icon={VideoOff} size={40} color="onMedia" />
        <Text role="alert" color="onMedia" align="center">
          {t('playbackFailed')}
        </Text>
        <View style={styles.retry}>
          <Button
            label={t('common:retry')}
            onPress={() => setStatus('loading')}
          />
        </View>
      </View>
    );
  }
  return (
    <>
      <VideoPlayer
        uri={uri}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.player}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.onMedia}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  spinner: { pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  retry: { minWidth: 200 },
});
