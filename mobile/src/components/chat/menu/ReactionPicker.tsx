import type { Message } from '@homefolk/contract';
import { REACTION_EMOJIS } from '@homefolk/contract/rules/chat';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../../../theme';
import { SelectionTouchable, Text } from '../../ui';
import { useOwnReaction } from '../useOwnReaction';

interface ReactionPickerProps {
  message: Message;
  onPick: () => void;
}

export function ReactionPicker({ message, onPick }: ReactionPickerProps) {
  const { colors } = useTheme();
  const { ownEmoji, toggleReaction } = useOwnReaction(message);
  const chosenStyle = {
    backgroundColor: colors.brandWash,
    borderColor: colors.brand,
  };
  const idleStyle = {
    backgroundColor: colors.canvas,
    borderColor: colors.line,
  };

  return (
    <View style={styles.picker}>
      {REACTION_EMOJIS.map(emoji => (
        <SelectionTouchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === ownEmoji}
          style={[styles.choice, emoji === ownEmoji ? chosenStyle : idleStyle]}
          onPress={() => {
            toggleReaction(emoji);
            onPick();
          }}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </SelectionTouchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  emoji: { fontSize: 22, lineHeight: 30 },
});
