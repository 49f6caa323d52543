import type { Me } from '@homefolk/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { getRouteQueryKey } from './routeQuery';
import { useRouteQuery } from './useRouteQuery';

export const ME_QUERY_KEY = getRouteQueryKey('me', 'GET /me');

export const MeContext = createContext<Me | null>(null);

export function useMeQuery() {
  return useRouteQuery({ resource: 'me', route: 'GET /me', isPersisted: true });
}

/** Returns the signed-in member. It is available on the onboarding and member screens only. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) {
    throw new Error('useMe requires a signed-in, unrestricted account');
  }
  return me;
}

/** Caches the `me` that a route returned, and cancels any older fetch that would overwrite it. */
export function cacheMe(queryClient: QueryClient, me: Me): void {
  void queryClient.cancelQueries({ queryKey: ME_QUERY_KEY });
  queryClient.setQueryData(ME_QUERY_KEY, me);
}
