import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { cacheMe } from './useMe';

/** Polls the server while the account is restricted, and lifts the restriction once it has ended. */
export function useRestrictionCheck() {
  const { api, queryClient, sessionManager } = useRuntime();
  return useQuery({
    queryKey: ['me', 'restrictionCheck'],
    async queryFn() {
      const me = await api.request('GET /me');
      void queryClient.invalidateQueries({ refetchType: 'none' });
      cacheMe(queryClient, me);
      await sessionManager.liftRestriction(me.id);
      return null;
    },
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
}
