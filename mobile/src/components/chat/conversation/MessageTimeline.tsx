import type { Channel } from '@homefolk/contract';
import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline, useMe } from '../../../queries';
import { useReadReceipts } from '../../../queries/chat/useReadReceipts';
import { useUnsentMessages } from '../../../queries/chat/useUnsentMessages';
import { radii, shadows, spacing, useTheme } from '../../../theme';
import { EmptyState, QueryPlaceholder } from '../../ui';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList, type MessageListHandle } from './MessageList';
import { createTimelineRows } from './timelineRows';
import type { useTimelineView } from './useTimelineView';
import { useUnreadRange } from './useUnreadRange';

interface MessageTimelineProps {
  listRef: Ref<MessageListHandle>;
  channel: Channel;
  /** False while the channel's read position is being fetched. */
  isChannelSettled: boolean;
  timelineView: ReturnType<typeof useTimelineView>;
}

/** The sent and unsent messages of a conversation, or its loading, error or empty state. */
export function MessageTimeline({
  listRef,
  channel,
  isChannelSettled,
  timelineView,
}: MessageTimelineProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const { query, view, highlightedId, isJumping, jumpTo } = timelineView;
  const timeline = query.data;
  const viewerId = useMe().id;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isSettled = isChannelSettled && !query.isFetching;
  const unsentMessages = useUnsentMessages(channel.id);
  const unreadRange = useUnreadRange(channel, isChannelSettled);
  const recordDisplayedSeq = useReadReceipts(
    channel,
    isFocused && isSettled && query.isSuccess,
  );
  const rows = useMemo(
    () =>
      createTimelineRows({ timeline, unsentMessages, unreadRange, viewerId }),
    [timeline, unsentMessages, unreadRange, viewerId],
  );

  // Once, on opening: the first unread message may be older than the newest page.
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (hasOpenedRef.current || !isSettled || !timeline) {
      return;
    }
    hasOpenedRef.current = true;
    const hasJumped = isJumping || view.target !== null;
    const oldestSeq = timeline.items[0]?.seq ?? 0;
    if (
      isOnline &&
      !hasJumped &&
      unreadRange &&
      timeline.hasOlder &&
      oldestSeq > unreadRange.readSeq
    ) {
      jumpTo({ kind: 'unread', readSeq: unreadRange.readSeq });
    }
  }, [isSettled, timeline, isOnline, isJumping, view, unreadRange, jumpTo]);

  if (rows.length === 0) {
    return timeline ? (
      <EmptyState
        icon={MessageCircle}
        title={t('conversation.empty.title')}
        message={t('conversation.empty.message')}
      />
    ) : (
      <QueryPlaceholder query={query} skeleton={<ConversationSkeleton />} />
    );
  }

  // A cached conversation reopens at the divider when its catch-up brings unread messages.
  const opensAtDivider = !view.target && rows.some(row => row.isFirstUnread);
  return (
    <View style={styles.timeline}>
      <MessageList
        key={opensAtDivider ? 'divider' : view.jumpCount}
        ref={listRef}
        channel={channel}
        view={view}
        rows={rows}
        hasOlder={timeline?.hasOlder ?? false}
        hasNewer={timeline?.hasNewer ?? false}
        highlightedId={highlightedId}
        onJump={jumpTo}
        onMessageDisplayed={recordDisplayedSeq}
      />
      {isJumping && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.brand}
          style={[styles.jumpIndicator, { backgroundColor: colors.card }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  jumpIndicator: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
