import { keepPreviousData } from '@tanstack/react-query';
import { usePagedRouteQuery } from '..';

export function useConnections(searchText: string) {
  const q = searchText.trim();
  return usePagedRouteQuery(
    {
      resource: 'connections',
      route: 'GET /connections',
      input: { query: { q } },
      isPersisted: q === '',
    },
    { placeholderData: keepPreviousData },
  );
}
