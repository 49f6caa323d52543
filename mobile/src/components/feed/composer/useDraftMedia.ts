import { useDevice, type LocalMedia } from '../../../device';
import { useDraft } from '../../../state/useDraft';
import { useToast } from '../../ui';

/** The media of the new post's draft. The draft owns copies of the files, which survive a restart. */
export function useDraftMedia() {
  const { files } = useDevice();
  const { showError } = useToast();
  const [media, setMedia, clearMedia] = useDraft<LocalMedia[]>(
    'post:media',
    [],
  );

  function deleteFile(item: LocalMedia) {
    files.removeMedia(item).catch(showError);
  }

  return {
    media,
    async addMedia(items: LocalMedia[]) {
      try {
        for (const item of items) {
          const copy = await files.persistMedia(item);
          setMedia(current => [...current, copy]);
        }
      } catch (error) {
        showError(error);
      }
    },
    removeMedia(item: LocalMedia) {
      setMedia(current => current.filter(({ uri }) => uri !== item.uri));
      deleteFile(item);
    },
    removeAllMedia() {
      clearMedia();
      media.forEach(deleteFile);
    },
  };
}
