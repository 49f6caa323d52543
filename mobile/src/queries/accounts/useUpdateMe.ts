import { useQueryClient } from '@tanstack/react-query';
import { cacheMe, useRouteMutation } from '..';

/** Calls `PATCH /me` and caches the result. */
export function useUpdateMe({
  onError,
}: { onError?: (error: Error) => void } = {}) {
  const queryClient = useQueryClient();
  return useRouteMutation('PATCH /me', {
    // Updates run one at a time, so that an older response cannot overwrite a newer one.
    scope: { id: 'me' },
    onSuccess: me => cacheMe(queryClient, me),
    onError,
  });
}
