import type { LocalMedia } from './localMedia';

export interface FaceDetector {
  /** Counts the faces in `image`, on the phone. */
  countFaces(image: LocalMedia): Promise<number>;
}
