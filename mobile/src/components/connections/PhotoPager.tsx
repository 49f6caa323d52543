import type { MediaRef } from '@homefolk/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, Pressable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { sizes, spacing } from '../../theme';
import { FillingImage, useMediaViewer } from '../media';
import { IconButton, StatusBadge } from '../ui';
import { usePageSwipe } from './usePageSwipe';

export const PROFILE_PHOTO_ASPECT_RATIO = 1.1;

export function PhotoPager({ photos }: { photos: MediaRef[] }) {
  const { t } = useTranslation('media');
  const openViewer = useMediaViewer();
  const { pageIndex, pageStep, gesture, trackStyle, showPage, onLayout } =
    usePageSwipe(photos.length);
  const position = { position: pageIndex + 1, total: photos.length };

  return (
    <View style={styles.pager} onLayout={onLayout}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          {/* Gesture Handler's Pressable is cancelled when the swipe starts. */}
          <Pressable
            role="button"
            accessibilityLabel={t('photoOf', position)}
            style={styles.fill}
            onPress={() => openViewer(photos, pageIndex)}
          >
            <Animated.View style={[styles.fill, trackStyle]}>
              {photos.slice(0, pageIndex + 2).map((photo, index) => (
                <View
                  key={photo.key}
                  style={[
                    StyleSheet.absoluteFill,
                    { transform: [{ translateX: index * pageStep }] },
                  ]}
                >
                  <FillingImage media={photo} />
                </View>
              ))}
            </Animated.View>
          </Pressable>
        </View>
      </GestureDetector>
      {pageIndex > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}
          variant="overlay"
          style={[styles.arrow, styles.previous]}
          onPress={() => showPage(pageIndex - 1)}
        />
      )}
      {pageIndex < photos.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          variant="overlay"
          style={[styles.arrow, styles.next]}
          onPress={() => showPage(pageIndex + 1)}
        />
      )}
      {photos.length > 1 && (
        <StatusBadge
          label={t('position', position)}
          tone="neutral"
          style={styles.position}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { aspectRatio: PROFILE_PHOTO_ASPECT_RATIO, overflow: 'hidden' },
  fill: { flex: 1 },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touchTarget / 2,
  },
  previous: { start: spacing.sm },
  next: { end: spacing.sm },
  position: { position: 'absolute', top: spacing.md, end: spacing.md },
});
