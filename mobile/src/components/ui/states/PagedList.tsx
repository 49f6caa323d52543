import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingButton';
import { LIST_KEYBOARD_PROPS } from '../layout/keyboardDismissal';
import { ListCell } from '../layout/ListCell';
import { createListRows, type ListRow } from './listRows';
import { PagedListFooter } from './PagedListFooter';
import {
  getVisibleData,
  QueryPlaceholder,
  type QueryState,
} from './QueryPlaceholder';

/** FlashList renders twice this distance ahead, and each rendered row of a grid downloads its photos. */
const GRID_DRAW_DISTANCE = 150;

/** The part of a useInfiniteQuery result that the list reads. */
export interface PagedQuery<Item> extends QueryState<{
  pages: readonly { items: readonly Item[] }[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export type PagedListRef<Item> = FlashListRef<ListRow<Item>>;

interface PagedListProps<Item> {
  ref?: Ref<PagedListRef<Item>>;
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  /** Mounted once the member has scrolled near the end. */
  footer?: ReactNode;
  columnCount?: number;
  gap?: number;
  hasFloatingButton?: boolean;
}

export function PagedList<Item>({
  ref,
  query,
  getKey,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  columnCount = 1,
  gap = spacing.md,
  hasFloatingButton,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const pages = getVisibleData(query)?.pages;
  const rows = useMemo(
    () =>
      createListRows(
        pages?.flatMap(page => page.items) ?? [],
        columnCount,
        getKey,
      ),
    [pages, columnCount, getKey],
  );

  // FlashList's numColumns ignores a direction that changes at run time.
  const renderRow = useCallback(
    ({ item: row }: { item: ListRow<Item> }) => (
      <View style={[styles.row, { gap, paddingBottom: gap }]}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const item = row.items[columnIndex];
          return (
            <View key={columnIndex} style={styles.cell}>
              {item !== undefined && renderItem(item)}
            </View>
          );
        })}
      </View>
    ),
    [columnCount, gap, renderItem],
  );

  async function refreshPages() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  function handleEndReached() {
    setHasReachedEnd(true);
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={ref}
      data={rows}
      keyExtractor={row => row.key}
      renderItem={renderRow}
      drawDistance={columnCount > 1 ? GRID_DRAW_DISTANCE : undefined}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // New items belong in view at the top, not above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      {...LIST_KEYBOARD_PROPS}
      refreshControl={
        <RefreshControl
          refreshing={isPulled && query.isFetching}
          onRefresh={refreshPages}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors.card}
        />
      }
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        <>
          {pages ? (
            empty
          ) : (
            <QueryPlaceholder query={query} skeleton={skeleton} />
          )}
        </>
      }
      ListFooterComponent={
        <View style={hasFloatingButton && styles.floatingButtonClearance}>
          <PagedListFooter
            isLoading={query.isFetchingNextPage}
            error={query.isFetchNextPageError ? query.error : null}
            onRetry={query.fetchNextPage}
          />
          {hasReachedEnd && footer}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
