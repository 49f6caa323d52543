import type { Unsubscribe } from './common';

export interface NetworkMonitor {
  /** Calls `listener` with the current status and on each change. An unknown status counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
