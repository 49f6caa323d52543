import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../apiError';
import {
  IMAGE_ENCODINGS,
  MEDIA_VARIANTS,
  type MediaVariant,
  type ProcessedMedia,
} from './mediaVariants';

const MAX_INPUT_MEGAPIXELS = 120;

// These formats are not photos, and their decoders can be made to run for minutes.
sharp.block({
  operation: [
    'VipsForeignLoadSvgFile',
    'VipsForeignLoadTiff',
    'VipsForeignLoadHeif',
    'VipsForeignLoadVips',
  ],
});
// The operation cache would keep deleted uploads in memory.
sharp.cache(false);

function resizeToVariant(image: Sharp, variant: MediaVariant): Sharp {
  const { maxEdgePx } = IMAGE_ENCODINGS[variant];
  return image.resize(maxEdgePx, maxEdgePx, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Returns upright pixels at the full variant's size. Raw pixels carry no metadata. */
async function decodeImage(inputPath: string) {
  try {
    const image = sharp(inputPath, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6,
    });
    return await resizeToVariant(image, 'full')
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new ApiError(
      'unsupported_media',
      `file is not a complete JPEG, PNG, WebP or GIF image of at most ${MAX_INPUT_MEGAPIXELS} megapixels`,
    );
  }
}

export async function processImage(
  inputPath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const { data, info } = await decodeImage(inputPath);
  const { width, height, channels } = info;
  const files = await Promise.all(
    MEDIA_VARIANTS.map(async variant => {
      const path = join(outputDirectory, variant);
      const jpeg = await resizeToVariant(
        sharp(data, { raw: { width, height, channels } }),
        variant,
      )
        .jpeg({
          quality: IMAGE_ENCODINGS[variant].quality,
          mozjpeg: variant === 'thumbnail',
        })
        .toBuffer();
      await writeFile(path, jpeg);
      return { variant, path };
    }),
  );
  return { width, height, durationSec: null, files };
}
