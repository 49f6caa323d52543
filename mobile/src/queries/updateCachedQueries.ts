import type { Page } from '@homefolk/contract';
import {
  noop,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** Applies `update`, which must be idempotent, to the data of every query that matches `queryKey`. */
export function updateCachedQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const { isInvalidated, dataUpdatedAt } = query.state;
      queryClient.setQueryData<Data>(
        query.queryKey,
        data => data && update(data),
        {
          // A local change does not make the rest of the data fresh.
          updatedAt: isInvalidated ? 0 : dataUpdatedAt,
        },
      );
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      // The fetch in flight ends by storing data that predates the change.
      query.promise?.then(applyUpdate, noop);
    }
  }
}

/** Like `updateCachedQueries`, for the items of each page of a paged query. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedQueries<InfiniteData<Page<Item>>>(
    queryClient,
    queryKey,
    data => ({
      ...data,
      pages: data.pages.map((page, pageIndex) => ({
        ...page,
        items: updateItems(page.items, pageIndex),
      })),
    }),
  );
}

/** Puts `item` first in the first page, and removes any other copy of it. */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

export function removeCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isRemoved: (item: Item) => boolean,
): void {
  updateCachedPages<Item>(queryClient, queryKey, items =>
    items.filter(item => !isRemoved(item)),
  );
}
