import type { QueryClient } from '@tanstack/react-query';
import { getRouteQueryKey, usePagedRouteQuery, useRouteQuery } from '..';

export function useDiscoverCards() {
  return usePagedRouteQuery({
    resource: 'discover',
    route: 'GET /discover',
    isPersisted: true,
  });
}

export function useWiderDistance() {
  return useRouteQuery({
    resource: 'discover',
    route: 'GET /discover/wider-distance',
  });
}

/** Starts Discover again from its first page, after the filters or the member's city changed. */
export function resetDiscoverResults(queryClient: QueryClient): void {
  for (const route of [
    'GET /discover',
    'GET /discover/wider-distance',
  ] as const) {
    void queryClient.resetQueries({
      queryKey: getRouteQueryKey('discover', route),
    });
  }
}
