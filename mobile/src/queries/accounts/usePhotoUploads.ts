import type { MediaRef } from '@homefolk/contract';
import { useEffect, useState } from 'react';
import { useApi } from '..';
import type { LocalMedia } from '../../device';
import { createSerialQueue } from '../../services/serialQueue';

/** A photo that is waiting, uploading or has failed. Its `media.uri` identifies it. */
export interface PhotoUpload {
  media: LocalMedia;
  progress: number;
  hasFailed: boolean;
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

interface PhotoUploadOptions {
  onUploaded: (photo: MediaRef) => void;
  onError: (error: unknown) => void;
}

/** Uploads photos one at a time, which keeps their order. Unmounting cancels the rest. */
export function usePhotoUploads({ onUploaded, onError }: PhotoUploadOptions) {
  const api = useApi();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [runInOrder] = useState(createSerialQueue);
  const [controllers] = useState(() => new Map<string, AbortController>());

  useEffect(
    () => () => controllers.forEach(controller => controller.abort()),
    [controllers],
  );

  function updateUpload({ uri }: LocalMedia, changes: Partial<PhotoUpload>) {
    setUploads(current =>
      current.map(upload =>
        upload.media.uri === uri ? { ...upload, ...changes } : upload,
      ),
    );
  }

  function removeUpload({ uri }: LocalMedia) {
    controllers.get(uri)?.abort();
    controllers.delete(uri);
    setUploads(current => current.filter(upload => upload.media.uri !== uri));
  }

  async function runUpload(media: LocalMedia) {
    const controller = new AbortController();
    controllers.set(media.uri, controller);
    updateUpload(media, { progress: 0, hasFailed: false });
    try {
      const photo = await runInOrder(() =>
        api.uploadMedia(media, {
          signal: controller.signal,
          onProgress: progress => updateUpload(media, { progress }),
        }),
      );
      removeUpload(media);
      onUploaded(photo);
    } catch (error) {
      if (!controller.signal.aborted) {
        updateUpload(media, { hasFailed: true });
        onError(error);
      }
    }
  }

  function addUploads(items: LocalMedia[]) {
    setUploads(current => [
      ...current,
      ...items.map(media => ({ media, progress: 0, hasFailed: false })),
    ]);
    items.forEach(runUpload);
  }

  return {
    uploads,
    isUploading: uploads.some(upload => !upload.hasFailed),
    addUploads,
    retryUpload: runUpload,
    removeUpload,
  };
}
