import type { Message } from '@homefolk/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import type { UnsentMessage } from '../../../queries/chat/outboxSenders';
import { radii, spacing, useTheme } from '../../../theme';
import { Text } from '../../ui';
import { isSentMessage } from '../conversation/timelineRows';
import { useChatLabels } from '../useChatLabels';
import { SentBubble } from './SentBubble';
import { UnsentBubble } from './UnsentBubble';

/** Apart from `item`, every prop is a primitive, so a row re-renders only when it changes. */
interface MessageRowProps {
  item: Message | UnsentMessage;
  /** An instant in the day that this row begins. */
  day?: string;
  isFirstUnread: boolean;
  isFirstOfRun: boolean;
  isOwn: boolean;
  isInGroup: boolean;
  isRead: boolean;
  isHighlighted: boolean;
}

export const MessageRow = memo(
  ({
    item,
    day,
    isFirstUnread,
    isFirstOfRun,
    isOwn,
    isInGroup,
    isRead,
    isHighlighted,
  }: MessageRowProps) => {
    const { t } = useTranslation('chat');
    const { colors } = useTheme();
    const { formatDay } = useFormatters();
    const { getSystemText } = useChatLabels();

    function renderContent() {
      if (!isSentMessage(item)) {
        return <UnsentBubble entry={item} />;
      }
      if (item.system) {
        return (
          <Text variant="secondary" align="center" style={styles.systemLine}>
            {getSystemText(item.senderName, item.system)}
          </Text>
        );
      }
      return (
        <SentBubble
          message={item}
          isOwn={isOwn}
          isRead={isRead}
          isHighlighted={isHighlighted}
          hasSenderName={isInGroup && isFirstOfRun && !isOwn}
        />
      );
    }

    return (
      <View>
        {day !== undefined && (
          <View style={[styles.dayPill, { backgroundColor: colors.line }]}>
            <Text variant="secondary" role="heading" align="center">
              {formatDay(day)}
            </Text>
          </View>
        )}
        {isFirstUnread && (
          <View style={[styles.divider, { backgroundColor: colors.brandWash }]}>
            <Text
              variant="secondaryStrong"
              role="heading"
              color="brand"
              align="center"
            >
              {t('conversation.unreadDivider')}
            </Text>
          </View>
        )}
        <View style={[styles.content, isFirstOfRun && styles.firstOfRun]}>
          {renderContent()}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  firstOfRun: { paddingTop: spacing.sm },
  systemLine: { paddingHorizontal: spacing.lg },
  dayPill: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  divider: { marginTop: spacing.sm, paddingVertical: spacing.xs },
});
