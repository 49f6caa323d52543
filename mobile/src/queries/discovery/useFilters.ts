import { useQueryClient } from '@tanstack/react-query';
import { getRouteQueryKey, useRouteMutation, useRouteQuery } from '..';
import { resetDiscoverResults } from './useDiscover';

const FILTERS_QUERY_KEY = getRouteQueryKey('discover', 'GET /me/filters');

export function useFilters() {
  return useRouteQuery({
    resource: 'discover',
    route: 'GET /me/filters',
    isPersisted: true,
  });
}

export function useUpdateFilters(onError: (error: Error) => void) {
  const queryClient = useQueryClient();
  return useRouteMutation('PATCH /me/filters', {
    // Quick successive changes reach the server in order.
    scope: { id: 'filters' },
    onError,
    onSuccess(filters) {
      void queryClient.cancelQueries({ queryKey: FILTERS_QUERY_KEY });
      queryClient.setQueryData(FILTERS_QUERY_KEY, filters);
      resetDiscoverResults(queryClient);
    },
  });
}
