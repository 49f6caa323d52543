import {
  isVideoTooLong,
  MAX_UPLOAD_BYTES,
} from '@homefolk/contract/rules/media';
import type { ImageResizer, LocalMedia } from '../../device';

export type MediaRejection =
  'video_too_long' | 'video_too_large' | 'unreadable';

interface PreparedMedia {
  items: LocalMedia[];
  /** Why the first rejected file was left out. */
  rejection?: MediaRejection;
}

async function prepareItem(
  media: LocalMedia,
  imageResizer: ImageResizer,
): Promise<LocalMedia | MediaRejection> {
  if (media.kind === 'image') {
    return imageResizer.resizeToJpeg(media).catch(() => 'unreadable' as const);
  }
  if (isVideoTooLong(media.durationSec ?? 0)) {
    return 'video_too_long';
  }
  return media.sizeBytes > MAX_UPLOAD_BYTES.video ? 'video_too_large' : media;
}

/** Resizes photos and checks videos, one at a time to limit memory use. */
export async function prepareMedia(
  pickedItems: readonly LocalMedia[],
  imageResizer: ImageResizer,
): Promise<PreparedMedia> {
  const prepared: PreparedMedia = { items: [] };
  for (const media of pickedItems) {
    const result = await prepareItem(media, imageResizer);
    if (typeof result === 'string') {
      prepared.rejection ??= result;
    } else {
      prepared.items.push(result);
    }
  }
  return prepared;
}
