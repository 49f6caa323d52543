import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../ui';
import {
  getTileAspectRatio,
  type MediaSize,
  type MediaSource,
} from './mediaSource';
import { FillingImage } from './Picture';
import { VideoPoster } from './VideoPoster';

interface MediaTileProps {
  media: MediaSource;
  size?: MediaSize;
  aspectRatio?: number;
  /** The accessible name of a photo. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  onLongPress?: () => void;
}

export function MediaTile({
  media,
  size,
  aspectRatio = getTileAspectRatio(media),
  label,
  style,
  ...pressHandlers
}: MediaTileProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const isVideo = media.kind === 'video';

  return (
    <Touchable
      {...pressHandlers}
      aria-label={isVideo ? t('playVideo') : (label ?? t('photo'))}
      style={[
        styles.tile,
        { aspectRatio, backgroundColor: colors.line },
        style,
      ]}
    >
      {isVideo ? (
        <VideoPoster durationSec={media.durationSec} />
      ) : (
        <FillingImage media={media} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});
