import { MAX_POST_PHOTO_COUNT } from '@homefolk/contract/rules/feed';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalMedia } from '../../../device';
import { radii } from '../../../theme';
import {
  MediaTile,
  useMediaPicker,
  useMediaViewer,
  type MediaSource,
} from '../../media';
import { Button, IconButton, Row } from '../../ui';

export interface MediaFieldProps<Media extends MediaSource> {
  media: readonly Media[];
  /** Absent for a published post, whose media can only be removed. */
  onAddMedia?: (items: LocalMedia[]) => Promise<void> | void;
  onRemoveMedia: (item: Media) => void;
}

export function MediaField<Media extends MediaSource>({
  media,
  onAddMedia,
  onRemoveMedia,
}: MediaFieldProps<Media>) {
  const { t } = useTranslation(['feed', 'common']);
  const pickMedia = useMediaPicker();
  const openViewer = useMediaViewer();
  const [isPicking, setIsPicking] = useState(false);
  const hasVideo = media.some(item => item.kind === 'video');
  const remainingPhotoCount = hasVideo
    ? 0
    : MAX_POST_PHOTO_COUNT - media.length;

  async function addMedia(kind: LocalMedia['kind'], maxCount: number) {
    setIsPicking(true);
    await onAddMedia?.(await pickMedia({ kind, maxCount }));
    setIsPicking(false);
  }

  return (
    <>
      {media.length > 0 && (
        <Row canWrap>
          {media.map((item, index) => (
            <View key={index} style={styles.cell}>
              <MediaTile
                media={item}
                size="thumbnail"
                aspectRatio={4 / 3}
                style={styles.tile}
                onPress={() => openViewer(media, index)}
              />
              <IconButton
                icon={X}
                label={t('common:remove')}
                variant="overlay"
                style={styles.removeButton}
                onPress={() => onRemoveMedia(item)}
              />
            </View>
          ))}
        </Row>
      )}
      {onAddMedia && remainingPhotoCount > 0 && (
        <Row canWrap>
          <Button
            label={t('composer.addPhotos')}
            icon={ImagePlus}
            variant="tonal"
            size="small"
            isDisabled={isPicking}
            style={styles.addButton}
            onPress={() => addMedia('image', remainingPhotoCount)}
          />
          {media.length === 0 && (
            <Button
              label={t('composer.addVideo')}
              icon={Video}
              variant="tonal"
              size="small"
              isDisabled={isPicking}
              style={styles.addButton}
              onPress={() => addMedia('video', 1)}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { width: '48%' },
  tile: { borderRadius: radii.field },
  removeButton: { position: 'absolute', top: 4, end: 4 },
  addButton: { flexGrow: 1 },
});
