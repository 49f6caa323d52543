import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import {
  EmptyState,
  Row,
  SearchField,
  Sheet,
  LIST_KEYBOARD_PROPS,
  ListCell,
} from '../ui';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  query: string;
  /** A button beside the search field. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  onQueryChange: (query: string) => void;
}

export function SearchSheet({
  searchLabel,
  query,
  action,
  children,
  onQueryChange,
  ...sheet
}: SearchSheetProps) {
  return (
    <Sheet {...sheet} isFullHeight>
      <Row style={styles.searchRow}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={onQueryChange}
          containerStyle={styles.searchField}
        />
        {action}
      </Row>
      {children}
    </Sheet>
  );
}

interface SearchResultsProps<Item> {
  items: Item[];
  emptyMessage: string;
  renderItem: (item: Item) => ReactElement;
}

export function SearchResults<Item>({
  items,
  emptyMessage,
  renderItem,
}: SearchResultsProps<Item>) {
  const { t } = useTranslation('discovery');
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      {...LIST_KEYBOARD_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('pickers.nothingFound')}
          message={emptyMessage}
        />
      }
      contentContainerStyle={styles.results}
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  searchField: { flex: 1 },
  results: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
