import { MAX_IMAGE_EDGE_PX } from '@homefolk/contract/rules/media';
import type { ImageResizer } from '../../../mobile/src/device';
import { encodeJpeg, loadImage } from './blobMedia';

export const imageResizer: ImageResizer = {
  async resizeToJpeg({ uri }) {
    const image = await loadImage(uri);
    const longestEdgePx = Math.max(image.width, image.height);
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / longestEdgePx);
    return encodeJpeg(
      image,
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
  },
};
