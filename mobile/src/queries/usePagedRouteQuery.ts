import type { Page, RouteKey, RouteResponse } from '@homefolk/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useApi } from '../runtime/RuntimeContext';
import type { ApiInput } from '../services/apiClient';
import { createPersistenceOptions, fitsOfflineCache } from './offlineCache';
import { getRouteQueryKey, type RouteQueryOptions } from './routeQuery';

const PERSISTED_PAGE_COUNT = 2;

type Cursor = string | null;

type PagedRouteKey = {
  [Key in RouteKey]: RouteResponse<Key> extends Page<unknown> ? Key : never;
}[RouteKey];

/** The cached pages, and the items of all of them in order. */
export interface PagedData<PageType extends Page<unknown>> extends InfiniteData<
  PageType,
  Cursor
> {
  items: PageType['items'][number][];
}

type PagedQueryOptions<PageType extends Page<unknown>> =
  UseInfiniteQueryOptions<
    PageType,
    Error,
    PagedData<PageType>,
    QueryKey,
    Cursor
  >;

type RoutePage<Key extends RouteKey> = Extract<
  RouteResponse<Key>,
  Page<unknown>
>;

function selectPagedData<PageType extends Page<unknown>>(
  data: InfiniteData<PageType, Cursor>,
): PagedData<PageType> {
  return { ...data, items: data.pages.flatMap(page => page.items) };
}

function selectFirstPages({ pages, pageParams }: InfiniteData<unknown>) {
  const firstPages = pages.slice(0, PERSISTED_PAGE_COUNT);
  const pageCount = fitsOfflineCache(firstPages) ? PERSISTED_PAGE_COUNT : 1;
  return {
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  };
}

function addCursor<Input>(input: Input | undefined, cursor: Cursor) {
  const parts: { query?: object } = { ...input };
  const query = cursor === null ? parts.query : { ...parts.query, cursor };
  return { ...parts, query } as Input;
}

/** Reads a route that responds with `{items, nextCursor}` through `useInfiniteQuery`. */
export function usePagedRouteQuery<Key extends PagedRouteKey>(
  { resource, route, input, isPersisted }: RouteQueryOptions<Key>,
  queryOptions?: Pick<
    PagedQueryOptions<RoutePage<Key>>,
    | 'enabled'
    | 'gcTime'
    | 'placeholderData'
    | 'refetchOnMount'
    | 'refetchOnWindowFocus'
    | 'staleTime'
  >,
) {
  const api = useApi();
  const options: PagedQueryOptions<RoutePage<Key>> = {
    queryKey: getRouteQueryKey<Key>(resource, route, input),
    queryFn: ({ pageParam, signal }) =>
      api.request<Key>(route, {
        ...addCursor<ApiInput<Key>>(input, pageParam),
        signal,
      }) as Promise<RoutePage<Key>>,
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: selectPagedData,
    ...(isPersisted ? createPersistenceOptions(selectFirstPages) : {}),
    ...queryOptions,
  };
  return useInfiniteQuery(options);
}
