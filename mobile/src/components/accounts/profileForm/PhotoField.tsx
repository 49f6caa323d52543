import type { MediaRef } from '@homefolk/contract';
import { PHOTO_COUNT_LIMITS } from '@homefolk/contract/rules/profile';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoUploads } from '../../../queries/accounts/usePhotoUploads';
import { spacing } from '../../../theme';
import { useMediaPicker } from '../../media';
import { useSheets } from '../../ui';
import { FieldError } from '../FieldError';
import { AddPhotoTile, EmptyTile, PhotoTile, UploadTile } from './PhotoTiles';

/** A change is a function of the current list, because an upload can finish while a sheet is open. */
export type PhotosUpdate = (photos: MediaRef[]) => MediaRef[];

interface PhotoFieldProps {
  photos: MediaRef[];
  photoUploads: PhotoUploads;
  error?: string;
  onChange: (update: PhotosUpdate) => void;
}

function removePhoto(photos: MediaRef[], { key }: MediaRef): MediaRef[] {
  return photos.filter(photo => photo.key !== key);
}

function movePhoto(
  photos: MediaRef[],
  photo: MediaRef,
  targetIndex: number,
): MediaRef[] {
  const reorderedPhotos = removePhoto(photos, photo);
  reorderedPhotos.splice(targetIndex, 0, photo);
  return reorderedPhotos;
}

export function PhotoField({
  photos,
  photoUploads,
  error,
  onChange,
}: PhotoFieldProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const { showActions } = useSheets();
  const pickMedia = useMediaPicker();
  const { uploads, addUploads, retryUpload, removeUpload } = photoUploads;
  const freeSlotCount = PHOTO_COUNT_LIMITS.max - photos.length - uploads.length;

  async function addPhotos() {
    addUploads(await pickMedia({ kind: 'image', maxCount: freeSlotCount }));
  }

  function showPhotoActions(photo: MediaRef, index: number) {
    const moves = [];
    if (index > 0) {
      moves.push({ label: t('photos.makeMain'), icon: Star, targetIndex: 0 });
    }
    if (index > 1) {
      moves.push({
        label: t('photos.moveEarlier'),
        icon: ArrowLeft,
        targetIndex: index - 1,
      });
    }
    if (index < photos.length - 1) {
      moves.push({
        label: t('photos.moveLater'),
        icon: ArrowRight,
        targetIndex: index + 1,
      });
    }
    showActions({
      title: t('photos.numbered', { number: index + 1 }),
      actions: [
        ...moves.map(({ targetIndex, ...action }) => ({
          ...action,
          onPress: () =>
            onChange(current => movePhoto(current, photo, targetIndex)),
        })),
        {
          label: t('common:remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(current => removePhoto(current, photo)),
        },
      ],
    });
  }

  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            index={index}
            onPress={() => showPhotoActions(photo, index)}
          />
        ))}
        {uploads.map(upload => (
          <UploadTile
            key={upload.media.uri}
            upload={upload}
            onRetry={() => retryUpload(upload.media)}
            onRemove={() => removeUpload(upload.media)}
          />
        ))}
        {freeSlotCount > 0 && <AddPhotoTile onPress={addPhotos} />}
        {Array.from({ length: freeSlotCount - 1 }, (_, index) => (
          <EmptyTile key={index} />
        ))}
      </View>
      {!photoUploads.isUploading && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
