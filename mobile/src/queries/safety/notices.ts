import { MINUTE_MS } from '@homefolk/contract/rules/time';
import { useRouteQuery } from '..';

export function useNotice(id: string) {
  return useRouteQuery({
    resource: 'moderation',
    route: 'GET /notices/:id',
    input: { params: { id } },
  });
}

/** Polls for the answer to an appeal, because a restricted account has no socket. */
export function useSanctionNotice() {
  return useRouteQuery(
    { resource: 'moderation', route: 'GET /me/sanction' },
    { gcTime: 0, staleTime: 0, refetchInterval: MINUTE_MS },
  );
}
