import type { LocalMedia } from './localMedia';

export interface ImageResizer {
  /**
   * Writes `image` to a temporary, upright JPEG of at most `MAX_IMAGE_EDGE_PX` without metadata.
   * A temporary `image` may be deleted. Rejects if `image` cannot be decoded.
   */
  resizeToJpeg(image: LocalMedia): Promise<LocalMedia>;
}
