export const MEDIA_KINDS = ['image', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_IMAGE_EDGE_PX = 2048;
export const MAX_VIDEO_DURATION_SEC = 60;

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = {
  image: 25_000_000,
  video: 100_000_000,
};

/** A recording limited to 60 s overruns by a few frames, so the duration is rounded first. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MAX_VIDEO_DURATION_SEC;
}
