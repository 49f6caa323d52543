import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../../theme';
import { IconTile } from '../display/IconTile';
import { useLayoutDensity } from '../layout/useLayoutDensity';
import { Text } from '../text/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Tints the icon tile. `alert` also colours the title. */
  tone?: Tone;
  /** Takes the place of the icon tile: an avatar or a flag. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that settings, switch, choice and action rows share. Its container supplies the side padding. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: RowContentProps) {
  const { isNarrow, hasLargeText } = useLayoutDensity();
  const isCompact = isNarrow || hasLargeText;

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 44} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" color={tone === 'alert' ? 'alert' : 'ink'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: 10,
  },
  compactRow: { gap: spacing.sm },
  text: { flex: 1 },
});
