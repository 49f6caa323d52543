import type { Message } from '@homefolk/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnsentMessage } from '../../../queries/chat/outboxSenders';
import { spacing } from '../../../theme';
import { isSentMessage } from '../conversation/timelineRows';
import { SentBubble } from './SentBubble';
import { DateSeparator, SystemLine, UnreadDivider } from './TimelineLabels';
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
    function renderContent() {
      if (!isSentMessage(item)) {
        return <UnsentBubble entry={item} />;
      }
      if (item.system) {
        return <SystemLine senderName={item.senderName} system={item.system} />;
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
      <>
        {day !== undefined && <DateSeparator day={day} />}
        {isFirstUnread && <UnreadDivider />}
        <View style={[styles.content, isFirstOfRun && styles.firstOfRun]}>
          {renderContent()}
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  firstOfRun: { paddingTop: spacing.sm },
});
