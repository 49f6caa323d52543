import type { ResourceName } from '@homefolk/contract';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import { QueryClient } from '@tanstack/react-query';
import { isApiError } from '../services/apiError';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // A timeout is not retried, so that the Retry button appears after one timeout.
        retry: (retryCount, error) =>
          retryCount < 1 && isApiError(error, 'network', 'unavailable'),
      },
      // A paused mutation would run long after the member has left its screen.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Marks the queries of `resources` as stale, and refetches those in use in the background. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly ResourceName[],
): void {
  for (const resource of resources) {
    // Invalidation does not restart a first fetch, whose response may predate the change.
    void queryClient.cancelQueries({
      queryKey: [resource],
      type: 'active',
      predicate: query => query.state.data === undefined,
    });
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
