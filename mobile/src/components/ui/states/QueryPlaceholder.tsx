import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../queries/useIsOnline';
import { isApiError } from '../../../services/apiError';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** The part of a react-query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns the cached data, unless the server has since said that the member cannot see it. */
export function getVisibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return isApiError(query.error, 'not_found', 'forbidden')
    ? undefined
    : query.data;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: offline, failed or loading. */
export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="gold"
        title={t('offlineState.title')}
        message={t('offlineState.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
