import Video from 'react-native-video';
import type { VideoPlayerProps } from '../device';

export function VideoPlayer({
  uri,
  isPaused = false,
  style,
  onLoad,
  onError,
}: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={style}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
