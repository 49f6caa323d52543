import { MAX_VIDEO_DURATION_SEC } from '@homefolk/contract/rules/media';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { LocalMedia, MediaPicker, MediaPickResult } from '../device';
import { requestPermission } from './permissions';

const MEDIA_TYPES = { image: 'photo', video: 'video', mixed: 'mixed' } as const;

const STATUSES_BY_ERROR_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

/** Returns `null` for a file that the phone cannot decode, whose dimensions are 0 or -1. */
function convertAsset(asset: Asset): LocalMedia | null {
  const { uri, type, width = 0, height = 0, fileSize = 0, duration } = asset;
  if (!uri || !type || width <= 0 || height <= 0) {
    return null;
  }
  const file = { uri, mimeType: type, width, height, sizeBytes: fileSize };
  return type.startsWith('video/')
    ? { ...file, kind: 'video', durationSec: duration }
    : { ...file, kind: 'image' };
}

function convertResponse(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): MediaPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: STATUSES_BY_ERROR_CODE[errorCode] };
  }
  // Without the system photo picker, Android does not enforce `selectionLimit`.
  const items = assets.slice(0, maxCount).map(convertAsset);
  return items.every(item => item !== null)
    ? { status: 'picked', items }
    : { status: 'failed' };
}

export const mediaPicker: MediaPicker = {
  async pickFromLibrary({ kind, maxCount }) {
    const response = await launchImageLibrary({
      mediaType: MEDIA_TYPES[kind],
      selectionLimit: maxCount,
      // iOS transcodes HEVC, which many Android phones cannot play, to H.264.
      assetRepresentationMode: 'compatible',
    });
    return convertResponse(response, maxCount);
  },
  async captureWithCamera(kind) {
    // Without the permission, the library reports `others` on Android and a black preview on iOS.
    if ((await requestPermission('camera')) === 'denied') {
      return { status: 'denied' };
    }
    const response = await launchCamera({
      mediaType: MEDIA_TYPES[kind],
      durationLimit: MAX_VIDEO_DURATION_SEC,
      // A minute at `high` can exceed the upload limit, but Android's only other quality is MMS.
      videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
      presentationStyle: 'fullScreen',
    });
    return convertResponse(response, 1);
  },
};
