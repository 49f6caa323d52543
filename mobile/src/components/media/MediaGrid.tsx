import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../theme';
import { splitIntoGridRows } from './gridLayout';
import { getTileAspectRatio, type MediaSource } from './mediaSource';
import { MediaTile } from './MediaTile';
import { useMediaViewer } from './useMediaViewer';

const TILE_GAP = 3;
const LEAD_TILE_ASPECT_RATIO = 16 / 9;

interface MediaGridProps {
  items: readonly MediaSource[];
  style?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
}

/** One to six photos, or a video. A tap opens the viewer. */
export function MediaGrid({ items, style, onLongPress }: MediaGridProps) {
  const { t } = useTranslation('media');
  const openViewer = useMediaViewer();
  const rows = splitIntoGridRows([...items.entries()]);

  function getAspectRatio(media: MediaSource, rowLength: number) {
    if (items.length === 1) {
      return getTileAspectRatio(media);
    }
    return rowLength === 1 ? LEAD_TILE_ASPECT_RATIO : 1;
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.grid, style]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(([index, media]) => (
            <View key={index} style={styles.cell}>
              <MediaTile
                media={media}
                size={row.length === 1 ? 'preview' : 'thumbnail'}
                aspectRatio={getAspectRatio(media, row.length)}
                label={
                  items.length > 1
                    ? t('photoOf', { position: index + 1, total: items.length })
                    : undefined
                }
                onPress={() => openViewer(items, index)}
                onLongPress={onLongPress}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP, borderRadius: radii.field, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1 },
});
