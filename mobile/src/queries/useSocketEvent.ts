import {
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { useSocket } from '../runtime/RuntimeContext';
import type {
  SocketEventName,
  SocketListener,
} from '../services/socketConnection';

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  listener: SocketListener<Name>,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.on(name, event => handleEvent(event)), [socket, name]);
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribes = [
        socket.on('connected', listener),
        socket.on('disconnected', listener),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, socket.isConnected);
}
