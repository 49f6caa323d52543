import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

const REFETCH_DELAY_MS = 400;

/** Returns a function that refetches `queryKey` once for a burst of calls. */
export function useBatchedRefetch(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      void queryClient.invalidateQueries({ queryKey });
    }, REFETCH_DELAY_MS);
  };
}
