import type { MediaRef } from '@homefolk/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalMedia } from '../../device';
import { useApi } from '../../queries';
import { useMediaPicker } from '../media';
import { useToast } from '../ui';

export type GroupPhotoField = ReturnType<typeof useGroupPhoto>;

/** A chosen photo uploads at once, while the member fills in the rest of the form. */
export function useGroupPhoto(initialPhoto: MediaRef | null) {
  const api = useApi();
  const pickMedia = useMediaPicker();
  const { showError } = useToast();
  const [photo, setPhoto] = useState(initialPhoto);
  const upload = useMutation({
    mutationFn: (media: LocalMedia) => api.uploadMedia(media),
    onSuccess: mediaRef => setPhoto(mediaRef),
    onError: showError,
  });

  async function choosePhoto() {
    const [media] = await pickMedia({ kind: 'image', maxCount: 1 });
    if (media) {
      upload.mutate(media);
    }
  }

  return {
    photo,
    isUploading: upload.isPending,
    choosePhoto,
    clearPhoto: () => setPhoto(null),
  };
}
