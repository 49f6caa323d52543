import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import {
  getVisibleData,
  QueryPlaceholder,
  type QueryState,
} from './QueryPlaceholder';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Gives the placeholder the page's gutters and scrolling, inside a Screen that does not scroll. */
  hasGutters?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  skeleton,
  hasGutters,
  children,
}: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  const placeholder = <QueryPlaceholder query={query} skeleton={skeleton} />;
  return hasGutters ? (
    <ScrollView contentContainerStyle={styles.page}>{placeholder}</ScrollView>
  ) : (
    placeholder
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
