import type { NetworkMonitor } from '../../mobile/src/device';

export interface FakeNetwork extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
