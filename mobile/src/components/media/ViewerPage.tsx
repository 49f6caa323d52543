import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaSource } from './mediaSource';
import { FillingImage } from './Picture';
import { VideoPage } from './VideoPage';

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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
