import type { MessageQuote } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Text, Touchable } from '../../ui';
import { useConversationActions } from '../conversation/ConversationContext';
import { QuoteLines } from '../../shared/QuoteLines';
import { useBubblePalette } from './bubblePalette';

interface BubbleQuoteProps {
  /** Undefined if the quoted message was deleted or is hidden from the viewer. */
  quote: MessageQuote | undefined;
  onLongPress: () => void;
}

export function BubbleQuote({ quote, onLongPress }: BubbleQuoteProps) {
  const { t } = useTranslation('errors');
  const { colors } = useTheme();
  const { inset, accent, text, softText } = useBubblePalette();
  const { jumpToMessage } = useConversationActions();
  const style = [
    styles.quote,
    { backgroundColor: colors[inset], borderColor: colors[accent] },
  ];

  return quote ? (
    <Touchable
      style={style}
      onPress={() => jumpToMessage(quote.id)}
      onLongPress={onLongPress}
    >
      <QuoteLines
        title={quote.senderName}
        message={quote}
        titleColor={accent}
        textColor={text}
      />
    </Touchable>
  ) : (
    <View style={style}>
      <Text variant="secondary" color={softText}>
        {t('not_found')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderStartWidth: 3,
    borderRadius: radii.small,
  },
});
