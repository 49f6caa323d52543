import type { Channel } from '@homefolk/contract';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useIsSocketConnected, useRouteMutation, useSocketEvent } from '..';
import { isTransientError } from '../../services/apiError';
import { cacheUnreadState } from './channelCache';

const MAX_RETRY_COUNT = 3;

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}

/**
 * Returns the function that records a displayed message's seq. The read position follows it, one
 * request at a time, while `isEnabled` is true and the app is in the foreground.
 */
export function useReadReceipts({ id, readSeq }: Channel, isEnabled: boolean) {
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isConnected = useIsSocketConnected();
  const [displayedSeq, setDisplayedSeq] = useState(0);
  const { mutate, reset, isPending, isError, variables } = useRouteMutation(
    'PUT /channels/:id/read',
    {
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && isTransientError(error),
      onSuccess: state => cacheUnreadState(queryClient, state),
    },
  );
  const canReport = isEnabled && isAppActive && isConnected && !isPending;
  const reportedSeq = Math.max(readSeq, variables?.body.seq ?? 0);

  useEffect(() => {
    if (canReport && displayedSeq > reportedSeq) {
      mutate({ params: { id }, body: { seq: displayedSeq } });
    }
  }, [canReport, displayedSeq, reportedSeq, id, mutate]);

  useSocketEvent('connected', () => {
    if (isError) {
      reset();
    }
  });

  return useCallback(
    (seq: number) => setDisplayedSeq(current => Math.max(current, seq)),
    [],
  );
}
