import type { RouteKey, RouteResponse } from '@homefolk/contract';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useApi } from '../runtime/RuntimeContext';
import type { ApiInput } from '../services/apiClient';
import { createPersistenceOptions } from './offlineCache';
import { getRouteQueryKey, type RouteQueryOptions } from './routeQuery';

/** Reads a route through `useQuery`, which also receives `queryOptions`. */
export function useRouteQuery<Key extends RouteKey, Data = RouteResponse<Key>>(
  { resource, route, input, isPersisted }: RouteQueryOptions<Key>,
  queryOptions?: Omit<
    UseQueryOptions<RouteResponse<Key>, Error, Data>,
    'queryKey' | 'queryFn'
  >,
) {
  const api = useApi();
  return useQuery<RouteResponse<Key>, Error, Data>({
    queryKey: getRouteQueryKey<Key>(resource, route, input),
    queryFn: ({ signal }) =>
      api.request<Key>(route, { ...(input as ApiInput<Key>), signal }),
    ...(isPersisted ? createPersistenceOptions() : {}),
    ...queryOptions,
  });
}
