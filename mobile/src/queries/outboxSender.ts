import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../services/apiClient';
import type { SocketConnection } from '../services/socketConnection';
import type { OutboxEntry } from '../state/outbox/outboxEntry';

export interface SendContext {
  api: ApiClient;
  socket: SocketConnection;
  queryClient: QueryClient;
  /** Aborted when the entry is discarded, the phone goes offline or the member signs out. */
  signal: AbortSignal;
}

/** Delivers the outbox entries of one kind. */
export interface OutboxSender<Payload = unknown> {
  kind: string;
  /**
   * Sends `entry` and puts the result in the query cache. It can run more than once for one
   * `clientId`. A transient ApiError is retried automatically, and any other error fails the entry.
   */
  send(entry: OutboxEntry<Payload>, context: SendContext): Promise<void>;
}
