import {
  MAX_IMAGE_EDGE_PX,
  type MediaKind,
} from '@homefolk/contract/rules/media';

export const MEDIA_VARIANTS = ['full', 'preview', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const IMAGE_ENCODINGS: Record<
  MediaVariant,
  { maxEdgePx: number; quality: number }
> = {
  full: { maxEdgePx: MAX_IMAGE_EDGE_PX, quality: 82 },
  preview: { maxEdgePx: 1024, quality: 74 },
  thumbnail: { maxEdgePx: 400, quality: 66 },
};

export const CONTENT_TYPES: Record<MediaKind, string> = {
  image: 'image/jpeg',
  video: 'video/mp4',
};

/** An upload after re-encoding, with one temporary file per variant. */
export interface ProcessedMedia {
  width: number;
  height: number;
  durationSec: number | null;
  files: { variant: MediaVariant; path: string }[];
}

export function getObjectName(fileId: string, variant: MediaVariant): string {
  return `${fileId.slice(0, 2)}/${fileId}-${variant}`;
}
