import { useEffect, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../mobile/src/device';

export function VideoPlayer({
  uri,
  isPaused = false,
  style,
  onLoad,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // A browser may refuse autoplay, which leaves the video paused with its controls.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        controls
        playsInline
        style={videoStyle}
        onLoadedMetadata={() => onLoad?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
