import FaceDetection from '@react-native-ml-kit/face-detection';
import type { FaceDetector } from '../device';

/** A face narrower than this share of the photo is a bystander's. */
const MIN_FACE_WIDTH_RATIO = 0.15;

export const faceDetector: FaceDetector = {
  async countFaces(image) {
    const faces = await FaceDetection.detect(image.uri, {
      performanceMode: 'accurate',
      minFaceSize: MIN_FACE_WIDTH_RATIO,
    });
    return faces.length;
  },
};
