import type { Message } from '@homefolk/contract';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { SelectionTouchable, Text } from '../../ui';
import { useOwnReaction } from '../useOwnReaction';
import { useBubblePalette } from './bubblePalette';

const CHIP_HEIGHT = 28;
const VERTICAL_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export function Reactions({ message }: { message: Message }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { inset, accent } = useBubblePalette();
  const { ownEmoji, toggleReaction } = useOwnReaction(message);

  return message.reactions?.map(({ emoji, memberIds }) => (
    <SelectionTouchable
      key={emoji}
      role="checkbox"
      aria-checked={emoji === ownEmoji}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      style={[
        styles.chip,
        {
          backgroundColor: colors[inset],
          borderColor: colors[emoji === ownEmoji ? accent : inset],
        },
      ]}
      onPress={() => toggleReaction(emoji)}
    >
      <Text variant="chip">{emoji}</Text>
      <Text variant="secondaryStrong" color={accent}>
        {formatNumber(memberIds.length)}
      </Text>
    </SelectionTouchable>
  ));
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
