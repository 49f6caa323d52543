import type { LocalMedia } from './localMedia';

export interface ImageResizer {
  /**
   * Writes `image` to a temporary, upright JPEG of at most `MAX_IMAGE_EDGE_PX` without metadata.
   * Rejects if `image` cannot be decoded.
   */
  resizeToJpeg(image: LocalMedia): Promise<LocalMedia>;
}
