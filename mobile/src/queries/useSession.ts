import type { Me } from '@homefolk/contract';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAppSelector } from '../state/store';
import { cacheMe } from './useMe';

export function useSession() {
  const { sessionManager, queryClient } = useRuntime();
  const { token, memberId, restriction } = useAppSelector(
    state => state.session,
  );
  return useMemo(
    () => ({
      isSignedIn: token !== null,
      memberId,
      restriction,
      async signIn(response: { token: string; me: Me }) {
        await sessionManager.signIn(response.token, response.me.id);
        cacheMe(queryClient, response.me);
      },
      signOut: sessionManager.signOut,
    }),
    [token, memberId, restriction, sessionManager, queryClient],
  );
}
