import type { Poll } from '@homefolk/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon, MemberText, Row, SelectionTouchable, Text } from '../../ui';
import { useBubblePalette } from '../message/bubblePalette';

const INDICATORS = {
  radio: { chosen: CircleCheck, empty: Circle },
  checkbox: { chosen: SquareCheck, empty: Square },
};

interface PollOptionProps {
  poll: Poll;
  option: Poll['options'][number];
  isChosen: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function PollOption({
  poll,
  option,
  isChosen,
  ...pressHandlers
}: PollOptionProps) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const { text, accent, inset } = useBubblePalette();
  const role = poll.allowsMultiple ? 'checkbox' : 'radio';
  const share = option.voteCount / Math.max(poll.voterCount, 1);
  // A disabled Touchable is dimmed, but the result of a closed poll must stay readable.
  const Container = poll.isClosed ? Pressable : SelectionTouchable;

  return (
    <Container
      {...pressHandlers}
      role={role}
      aria-checked={isChosen}
      disabled={poll.isClosed}
      style={styles.option}
    >
      <Icon
        icon={INDICATORS[role][isChosen ? 'chosen' : 'empty']}
        size={22}
        color={accent}
      />
      <View style={styles.result}>
        <Row>
          <MemberText color={text} align="start" style={styles.label}>
            {option.text}
          </MemberText>
          {poll.voterCount > 0 && (
            <Text variant="secondaryStrong" color={text}>
              {formatPercent(share)}
            </Text>
          )}
        </Row>
        <View style={[styles.bar, { backgroundColor: colors[inset] }]}>
          <View
            style={[
              styles.bar,
              { width: `${share * 100}%`, backgroundColor: colors[accent] },
            ]}
          />
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  result: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
  bar: { height: 5, borderRadius: radii.pill },
});
