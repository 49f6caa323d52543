import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOnline } from '../../queries/useIsOnline';
import { useTheme } from '../../theme';
import { Icon } from '../ui';
import {
  getTileAspectRatio,
  useMediaUri,
  type MediaSize,
  type MediaSource,
} from './mediaSource';

interface FillingImageProps {
  media: MediaSource;
  size?: MediaSize;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent with a photo. A photo that failed is loaded again when the connection changes. */
export function FillingImage({
  media,
  size = 'preview',
  resizeMode = 'cover',
}: FillingImageProps) {
  const uri = useMediaUri(media, size);
  const isOnline = useIsOnline();
  const attemptKey = `${isOnline} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return failedAttemptKey === attemptKey ? (
    <View style={[StyleSheet.absoluteFill, styles.failure]}>
      <Icon icon={ImageOff} size={28} color="outline" />
    </View>
  ) : (
    <Image
      key={uri}
      source={{ uri }}
      resizeMode={resizeMode}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PictureProps extends FillingImageProps {
  /** Defaults to the photo's own shape, which is reserved before it loads. */
  aspectRatio?: number;
  /** The accessible name. Without it the picture is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Picture({ aspectRatio, label, style, ...image }: PictureProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={[
        styles.frame,
        {
          aspectRatio: aspectRatio ?? getTileAspectRatio(image.media),
          backgroundColor: colors.line,
        },
        style,
      ]}
    >
      <FillingImage {...image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  failure: { alignItems: 'center', justifyContent: 'center' },
});
