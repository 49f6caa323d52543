import type { Post, PostComment } from '@homefolk/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../queries';
import type { ThreadRow } from '../../../queries/feed/threadRows';
import { useThread, type ThreadFocus } from '../../../queries/feed/useThread';
import { spacing } from '../../../theme';
import {
  Button,
  EmptyState,
  Notice,
  PagedListFooter,
  QueryPlaceholder,
  SectionLabel,
  useToast,
  LIST_KEYBOARD_PROPS,
  ListCell,
} from '../../ui';
import { CommentItem } from './CommentItem';
import { UnsentComment } from './UnsentComment';

interface ThreadListProps extends ThreadFocus {
  post: Post;
  /** Scrolls above the comments. */
  postCard: ReactNode;
  onReply: (comment: PostComment) => void;
  onRefreshPost: () => Promise<unknown>;
}

const getRowKey = (row: ThreadRow) => row.key;
const getRowType = (row: ThreadRow) => row.type;

export function ThreadList({
  post,
  postCard,
  onReply,
  onRefreshPost,
  ...focus
}: ThreadListProps) {
  const { t } = useTranslation(['feed', 'errors']);
  const { showError } = useToast();
  const { query, rows, isTargetMissing, focusIndex, focusKey } = useThread(
    post,
    focus,
  );
  const isOwnQuestion = useMe().id === post.authorId && post.isQuestion;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const scrolledFocusKeyRef = useRef<string>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isListMeasured, setIsListMeasured] = useState(false);

  useEffect(() => {
    if (
      isListMeasured &&
      focusIndex >= 0 &&
      scrolledFocusKeyRef.current !== focusKey
    ) {
      scrolledFocusKeyRef.current = focusKey;
      void listRef.current?.scrollToIndex({
        index: focusIndex,
        viewPosition: 0.4,
      });
    }
  }, [isListMeasured, focusIndex, focusKey]);

  function renderRow({ item: row }: { item: ThreadRow }) {
    return (
      <View style={styles.row}>
        {row.type === 'unsent' ? (
          <UnsentComment entry={row.entry} />
        ) : (
          <CommentItem
            comment={row.comment}
            isHelpful={row.comment.id === post.helpfulComment?.id}
            isHighlighted={row.comment.id === focus.targetCommentId}
            canMarkHelpful={
              isOwnQuestion && row.comment.authorId !== post.authorId
            }
            onReply={onReply}
          />
        )}
      </View>
    );
  }

  async function refreshThread() {
    setIsRefreshing(true);
    await Promise.all([onRefreshPost(), query.refetch()]);
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage();
    }
  }

  const header = (
    <View style={styles.header}>
      {isTargetMissing && (
        <Notice tone="gold" message={t('errors:not_found')} />
      )}
      {postCard}
      {rows.length > 0 && (
        <SectionLabel>{t('comment.sectionTitle')}</SectionLabel>
      )}
      {query.hasPreviousPage && (
        <Button
          label={t('comment.showEarlier')}
          variant="tonal"
          size="small"
          isLoading={query.isFetchingPreviousPage}
          onPress={() =>
            query.fetchPreviousPage({ throwOnError: true }).catch(showError)
          }
        />
      )}
    </View>
  );

  const footer = query.data ? (
    <PagedListFooter
      isLoading={query.isFetchingNextPage}
      error={query.isFetchNextPageError ? query.error : null}
      onRetry={query.fetchNextPage}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      onLoad={() => setIsListMeasured(true)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...LIST_KEYBOARD_PROPS}
      refreshing={isRefreshing && query.isFetching}
      onRefresh={refreshThread}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data && (
          <EmptyState
            icon={MessageCircle}
            title={t('comment.emptyTitle')}
            message={t('comment.emptyMessage')}
          />
        )
      }
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
