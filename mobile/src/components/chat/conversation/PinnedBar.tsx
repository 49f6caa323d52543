import type { MessageQuote } from '@homefolk/contract';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { Icon, Touchable } from '../../ui';
import { QuoteLines } from '../../shared/QuoteLines';
import { useConversationActions } from './ConversationContext';

export function PinnedBar({ message }: { message: MessageQuote }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { jumpToMessage } = useConversationActions();

  return (
    <Touchable
      style={[styles.bar, { backgroundColor: colors.brandWash }]}
      onPress={() => jumpToMessage(message.id)}
    >
      <Icon icon={Pin} size={16} color="brand" />
      <QuoteLines title={t('conversation.pinned')} message={message} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
