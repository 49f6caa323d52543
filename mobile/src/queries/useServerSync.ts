import type { ResourceName } from '@homefolk/contract';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAppSelector } from '../state/store';
import { invalidateResources } from './queryClient';
import { useIsOnline } from './useIsOnline';
import { ME_QUERY_KEY } from './useMe';
import { useSocketEvent } from './useSocketEvent';

/** A change to these between their first fetch and the first handshake would leave a badge wrong. */
const LIVE_RESOURCES: ResourceName[] = [
  'requests',
  'channels',
  'notifications',
];

/** The server drops a socket that has not answered a ping for this long. */
const PING_TIMEOUT_MS = 20 * SECOND_MS;

/** Timers stop in the background, so Socket.IO's heartbeat cannot notice that its socket has died. */
function useForegroundReconnect(): void {
  const { socket } = useRuntime();

  useEffect(() => {
    let backgroundedAt: number | null = null;
    return focusManager.subscribe(isFocused => {
      if (
        isFocused &&
        backgroundedAt !== null &&
        Date.now() - backgroundedAt >= PING_TIMEOUT_MS
      ) {
        socket.reconnect();
      }
      backgroundedAt = isFocused ? null : Date.now();
    });
  }, [socket]);
}

/** Keeps the socket open, the outbox sending and the cache current while a member is online. */
export function useServerSync(): void {
  const { socket, outbox, queryClient, sessionManager } = useRuntime();
  const token = useAppSelector(state => state.session.token);
  const isOnline = useIsOnline();
  useForegroundReconnect();

  useSocketEvent('data:changed', ({ resources }) =>
    invalidateResources(queryClient, resources),
  );
  useSocketEvent('session:ended', ({ error }) =>
    sessionManager.applySessionError(error),
  );
  // If the session is the cause, the API client ends or restricts it on this refetch.
  useSocketEvent('refused', () =>
    queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  );
  useSocketEvent('connected', ({ isReconnect }) => {
    outbox.resume();
    if (isReconnect) {
      void queryClient.invalidateQueries();
    } else {
      invalidateResources(queryClient, LIVE_RESOURCES);
    }
  });

  useEffect(() => {
    if (token === null || !isOnline) {
      return;
    }
    socket.open(token);
    outbox.resume();
    return () => {
      outbox.pause();
      socket.close();
    };
  }, [socket, outbox, token, isOnline]);
}
