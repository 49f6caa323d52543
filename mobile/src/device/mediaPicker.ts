import type { MediaKind } from '@homefolk/contract/rules/media';
import type { LocalMedia } from './localMedia';

export type MediaPickResult =
  | { status: 'picked'; items: LocalMedia[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'camera_unavailable' }
  /** The chosen file could not be read. */
  | { status: 'failed' };

export interface LibraryPickOptions {
  kind: MediaKind | 'mixed';
  maxCount: number;
}

/** Returns temporary files whose size and duration the caller must check. Neither method rejects. */
export interface MediaPicker {
  pickFromLibrary(options: LibraryPickOptions): Promise<MediaPickResult>;
  /** Requests the camera permission first. */
  captureWithCamera(kind: MediaKind): Promise<MediaPickResult>;
}
