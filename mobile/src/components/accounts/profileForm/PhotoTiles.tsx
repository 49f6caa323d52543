import type { MediaRef } from '@homefolk/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoUpload } from '../../../queries/accounts/usePhotoUploads';
import { radii, spacing, useTheme } from '../../../theme';
import { FillingImage, UploadOverlay } from '../../media';
import { Icon, IconButton, StatusBadge, Touchable } from '../../ui';

interface PhotoTileProps {
  photo: MediaRef;
  index: number;
  onPress: () => void;
}

export function PhotoTile({ photo, index, onPress }: PhotoTileProps) {
  const { t } = useTranslation('accounts');
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.numbered', { number: index + 1 })}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.line }]}
    >
      <FillingImage media={photo} size="thumbnail" />
      <View style={[styles.menuMark, { backgroundColor: colors.mediaScrim }]}>
        <Icon icon={Ellipsis} size={16} color="onMedia" />
      </View>
      {index === 0 && (
        <StatusBadge label={t('photos.main')} style={styles.mainBadge} />
      )}
    </Touchable>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadTile({ upload, onRetry, onRemove }: UploadTileProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <FillingImage media={upload.media} />
      {upload.hasFailed ? (
        <>
          <IconButton
            icon={RotateCw}
            label={t('retry')}
            variant="primary"
            onPress={onRetry}
          />
          <IconButton
            icon={X}
            label={t('remove')}
            variant="overlay"
            onPress={onRemove}
          />
        </>
      ) : (
        <UploadOverlay progress={upload.progress} onCancel={onRemove} />
      )}
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('accounts');
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.add')}
      onPress={onPress}
      style={[
        styles.tile,
        styles.outlined,
        { backgroundColor: colors.brandWash, borderColor: colors.brand },
      ]}
    >
      <Icon icon={Plus} size={28} color="brand" />
    </Touchable>
  );
}

export function EmptyTile() {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, styles.outlined, { borderColor: colors.line }]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: '31.5%',
    aspectRatio: 4 / 5,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 2, borderStyle: 'dashed' },
  menuMark: {
    position: 'absolute',
    top: 6,
    end: 6,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  mainBadge: { position: 'absolute', start: 6, bottom: 6 },
});
