import type { MediaKind } from '@homefolk/contract/rules/media';

/** A photo or video file on the phone. It is serializable as JSON. */
export interface LocalMedia {
  kind: MediaKind;
  uri: string;
  mimeType: string;
  width: number;
  height: number;
  sizeBytes: number;
  /** Present for videos. */
  durationSec?: number;
}
