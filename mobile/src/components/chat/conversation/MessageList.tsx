import type { Channel } from '@homefolk/contract';
import {
  FlashList,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTimelinePaging } from '../../../queries/chat/useTimelinePaging';
import { shadows, spacing } from '../../../theme';
import { IconButton, ListCell } from '../../ui';
import { MessageRow } from '../message/MessageRow';
import { PagingIndicator } from './PagingIndicator';
import { isSentMessage, type TimelineRow } from './timelineRows';
import { useDrawDistance } from './useDrawDistance';
import { useFollowNewest } from './useFollowNewest';
import { useInitialScroll } from './useInitialScroll';
import type { JumpTarget, TimelineView } from './useTimelineView';

export interface MessageListHandle {
  showNewest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  channel: Channel;
  view: TimelineView;
  rows: TimelineRow[];
  hasOlder: boolean;
  hasNewer: boolean;
  highlightedId?: string;
  onJump: (target: JumpTarget) => void;
  onMessageDisplayed: (seq: number) => void;
}

function findTargetIndex(rows: TimelineRow[], target: JumpTarget | null) {
  const index = rows.findIndex(({ item, isFirstUnread }) =>
    target?.kind === 'message'
      ? isSentMessage(item) && item.id === target.messageId
      : isFirstUnread,
  );
  return index === -1 || target?.kind === 'newest' ? undefined : index;
}

function getRowKey(row: TimelineRow) {
  return row.key;
}

/** Opens at the target of `view`, so each jump needs a new instance. */
export function MessageList({
  ref,
  channel,
  view,
  rows,
  hasOlder,
  hasNewer,
  highlightedId,
  onJump,
  onMessageDisplayed,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const older = useTimelinePaging(channel.id, view.anchor, 'older');
  const newer = useTimelinePaging(channel.id, view.anchor, 'newer');
  const targetIndex = findTargetIndex(rows, view.target);
  const { isFollowing, listHandlers } = useFollowNewest(listRef, {
    hasNewer,
    hasTarget: targetIndex !== undefined,
  });
  const [isLoaded, setIsLoaded] = useState(false);
  const drawDistance = useDrawDistance(isLoaded);
  const { initialScrollProps, resetLayout } = useInitialScroll(
    listRef,
    targetIndex,
    isLoaded,
  );
  const { kind, peerReadSeq } = channel;

  function showNewest() {
    if (!isFollowing) {
      onJump({ kind: 'newest' });
    }
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  function handleLoad() {
    resetLayout();
    setIsLoaded(true);
    listHandlers.onLoad();
  }

  // FlashList tracks viewability by index, so it misses a row that replaces another.
  useEffect(() => listRef.current?.recomputeViewableItems(), [rows]);

  const handleViewableRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) => {
      const messages = viewableItems
        .map(token => token.item.item)
        .filter(isSentMessage);
      onMessageDisplayed(Math.max(0, ...messages.map(({ seq }) => seq)));
    },
    [onMessageDisplayed],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: TimelineRow }) => {
      const message = isSentMessage(row.item) ? row.item : null;
      return (
        <MessageRow
          item={row.item}
          day={row.isFirstOfDay ? row.sentAt : undefined}
          isFirstUnread={row.isFirstUnread}
          isFirstOfRun={row.isFirstOfRun}
          isOwn={row.isOwn}
          isInGroup={kind === 'group'}
          isRead={row.isOwn && message !== null && message.seq <= peerReadSeq}
          isHighlighted={message !== null && message.id === highlightedId}
        />
      );
    },
    [kind, peerReadSeq, highlightedId],
  );

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        drawDistance={drawDistance}
        {...initialScrollProps}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={hasOlder ? older.loadPage : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? newer.loadPage : undefined}
        onViewableItemsChanged={handleViewableRows}
        {...listHandlers}
        onLoad={handleLoad}
        keyboardShouldPersistTaps="handled"
        // iOS has no Back button to hide the keyboard.
        keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
        ListHeaderComponent={
          hasOlder ? <PagingIndicator paging={older} /> : null
        }
        ListFooterComponent={
          hasNewer ? <PagingIndicator paging={newer} /> : null
        }
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <IconButton
          icon={ChevronDown}
          label={t('conversation.showNewest')}
          variant="raised"
          badgeCount={channel.unreadCount}
          style={styles.newestButton}
          onPress={showNewest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  newestButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
});
