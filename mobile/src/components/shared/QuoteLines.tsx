import type { MessageQuote } from '@homefolk/contract';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { MemberText } from '../ui';
import { useChatLabels } from '../chat/useChatLabels';

interface QuoteLinesProps {
  title: string;
  message: Pick<MessageQuote, 'type' | 'body'>;
  titleColor?: ColorName;
  textColor?: ColorName;
}

/** A title over the start of a message. */
export function QuoteLines({
  title,
  message,
  titleColor = 'brand',
  textColor = 'ink',
}: QuoteLinesProps) {
  const { getSummary } = useChatLabels();
  return (
    <View style={styles.lines}>
      <MemberText
        variant="secondaryStrong"
        color={titleColor}
        align="start"
        numberOfLines={1}
      >
        {title}
      </MemberText>
      <MemberText
        variant="secondary"
        color={textColor}
        align="start"
        numberOfLines={1}
      >
        {getSummary(message)}
      </MemberText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1 },
});
