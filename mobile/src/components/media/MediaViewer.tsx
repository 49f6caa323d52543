import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../../i18n';
import { MOTION_DURATION_MS, sizes, spacing, useTheme } from '../../theme';
import { IconButton, Overlay, Row, Text } from '../ui';
import type { MediaSource } from './mediaSource';
import { useViewerGestures } from './useViewerGestures';
import { ViewerPage } from './ViewerPage';

interface MediaViewerProps {
  items: readonly MediaSource[];
  initialIndex: number;
  onClose: () => void;
}

export function MediaViewer({
  items,
  initialIndex,
  onClose,
}: MediaViewerProps) {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const directionSign = useDirection() === 'rtl' ? -1 : 1;
  const pageStep = width * directionSign;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  const { gesture, zoomStyle, swipeStyle, resetZoom } = useViewerGestures({
    width,
    height,
    // The player's own controls need the touches on a video.
    isEnabled: items[currentIndex]?.kind === 'image',
    onSwipe: side => showPage(currentIndex + side * directionSign),
  });
  const pagesStyle = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(-currentIndex * pageStep, {
            duration: MOTION_DURATION_MS,
          }),
        },
      ],
    }),
    [currentIndex, pageStep],
  );

  function showPage(index: number) {
    if (index >= 0 && index < items.length) {
      resetZoom();
      setCurrentIndex(index);
    }
  }

  return (
    <Overlay label={t('viewer')} transition="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.fill,
          {
            backgroundColor: colors.mediaCanvas,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton
            icon={X}
            label={t('common:close')}
            color="onMedia"
            onPress={onClose}
          />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View style={[styles.fill, swipeStyle]}>
              <Animated.View style={[styles.fill, pagesStyle]}>
                {items.map(
                  (media, index) =>
                    Math.abs(index - currentIndex) <= 1 && (
                      <View
                        key={index}
                        style={[
                          StyleSheet.absoluteFill,
                          styles.stage,
                          { transform: [{ translateX: index * pageStep }] },
                        ]}
                      >
                        <Animated.View style={[styles.fill, zoomStyle]}>
                          <ViewerPage
                            media={media}
                            isCurrent={index === currentIndex}
                          />
                        </Animated.View>
                      </View>
                    ),
                )}
              </Animated.View>
            </Animated.View>
          </View>
        </GestureDetector>
        <Row style={styles.bar}>
          {items.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label={t('previous')}
                color="onMedia"
                isDisabled={currentIndex === 0}
                onPress={() => showPage(currentIndex - 1)}
              />
              <Text color="onMedia" aria-live="polite">
                {t('position', {
                  position: currentIndex + 1,
                  total: items.length,
                })}
              </Text>
              <IconButton
                icon={ChevronRight}
                label={t('next')}
                color="onMedia"
                isDisabled={currentIndex === items.length - 1}
                onPress={() => showPage(currentIndex + 1)}
              />
            </>
          )}
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  bar: {
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
});
