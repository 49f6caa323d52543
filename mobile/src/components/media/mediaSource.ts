import type { MediaRef } from '@homefolk/contract';
import { useDevice, type LocalMedia } from '../../device';

/** An uploaded photo or video, or one that is still on the phone. */
export type MediaSource = MediaRef | LocalMedia;

export type MediaSize = 'thumbnail' | 'preview' | 'full';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** Returns width over height, limited so that a panorama or a long screenshot still makes a usable tile. */
export function getTileAspectRatio({
  width,
  height,
}: Pick<MediaSource, 'width' | 'height'>): number {
  if (width <= 0 || height <= 0) {
    return 1;
  }
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export function useMediaUri(media: MediaSource, size: MediaSize): string {
  const { files } = useDevice();
  if ('uri' in media) {
    return files.resolveUri(media.uri);
  }
  const urls = {
    thumbnail: media.thumbnailUrl,
    preview: media.previewUrl,
    full: media.url,
  };
  return urls[size] ?? media.url;
}
