import { keepPreviousData } from '@tanstack/react-query';
import { useIsOnline, usePagedRouteQuery } from '..';

export function useConnections(searchText: string) {
  const isOnline = useIsOnline();
  const q = searchText.trim();
  return usePagedRouteQuery(
    {
      resource: 'connections',
      route: 'GET /connections',
      input: { query: { q } },
      isPersisted: q === '',
    },
    { placeholderData: isOnline ? keepPreviousData : undefined },
  );
}
