import type { LocalMedia } from '../../../mobile/src/device';

const JPEG_QUALITY = 0.85;

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Draws `source` at `width` by `height` pixels, and encodes it as a JPEG. */
export async function encodeJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<LocalMedia> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { ...describeBlob(blob), kind: 'image', width, height };
}

/** Rejects if the browser cannot decode the image at `uri`. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Rejects if the browser cannot decode `file`. */
export async function readMediaFile(file: File): Promise<LocalMedia> {
  const description = describeBlob(file);
  if (file.type.startsWith('video/')) {
    const video = await loadVideoMetadata(description.uri);
    return {
      ...description,
      kind: 'video',
      width: video.videoWidth,
      height: video.videoHeight,
      durationSec: video.duration,
    };
  }
  const { width, height } = await loadImage(description.uri);
  return { ...description, kind: 'image', width, height };
}

function describeBlob(blob: Blob) {
  return {
    uri: URL.createObjectURL(blob),
    mimeType: blob.type,
    sizeBytes: blob.size,
  };
}

function loadVideoMetadata(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode the video ${uri}`));
    video.src = uri;
  });
}
