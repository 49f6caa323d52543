import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { useMediaUri, type MediaSource } from './mediaSource';
import { FillingImage } from './Picture';

interface ViewerPageProps {
  media: MediaSource;
  isCurrent: boolean;
}

/** Only the current page loads its video or its full-size photo. */
export function ViewerPage({ media, isCurrent }: ViewerPageProps) {
  const { t } = useTranslation('media');

  if (media.kind === 'video') {
    return isCurrent ? <VideoPage media={media} /> : null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo')}
      aria-hidden={!isCurrent}
      style={styles.fill}
    >
      <FillingImage media={media} size="thumbnail" resizeMode="contain" />
      {isCurrent && (
        <FillingImage media={media} size="full" resizeMode="contain" />
      )}
    </View>
  );
}

function VideoPage({ media }: { media: MediaSource }) {
  const { t } = useTranslation(['media', 'common']);
  const { VideoPlayer } = useDevice();
  const uri = useMediaUri(media, 'full');
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <View style={styles.failure}>
      <Text color="onMedia" align="center">
        {t('playbackFailed')}
      </Text>
      <Button label={t('common:retry')} onPress={() => setHasFailed(false)} />
    </View>
  ) : (
    <VideoPlayer
      uri={uri}
      onError={() => setHasFailed(true)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
});
