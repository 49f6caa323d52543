import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_IMAGE_EDGE_PX } from '@homefolk/contract/rules/media';
import type { ImageResizer, LocalMedia } from '../device';
import { removeTemporaryFile } from './fileStore';

const JPEG_QUALITY_PERCENT = 85;
/** The library applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;
/** Without an output directory, the library writes to the cache directory. */
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

/** Deletes a temporary source file, which is large and can hold the position where it was taken. */
export async function createUploadableJpeg(uri: string): Promise<LocalMedia> {
  const jpeg = await NativeImageResizer.createResizedImage(
    uri,
    MAX_IMAGE_EDGE_PX,
    MAX_IMAGE_EDGE_PX,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    SHOULD_KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  await removeTemporaryFile(uri);
  return {
    kind: 'image',
    uri: jpeg.uri,
    mimeType: 'image/jpeg',
    width: jpeg.width,
    height: jpeg.height,
    sizeBytes: jpeg.size,
  };
}

export const imageResizer: ImageResizer = {
  resizeToJpeg: image => createUploadableJpeg(image.uri),
};
