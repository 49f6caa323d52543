import type {
  ApiErrorBody,
  ResourceName,
  ServerEvents,
} from '@homefolk/contract';

/** Reaches members' connected devices. Inside a transaction, each call takes effect after the commit. */
export interface Realtime {
  emitToUsers<Event extends keyof ServerEvents>(
    userIds: readonly string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Reaches only the devices on which these members have the channel open. */
  emitToOpenChannel<Event extends keyof ServerEvents>(
    channelId: string,
    userIds: readonly string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Makes the members' apps refetch `resources`. */
  notifyDataChanged(
    userIds: readonly string[],
    resources: ResourceName[],
  ): void;
  disconnectUser(userId: string, error: ApiErrorBody): void;
  disconnectSession(sessionId: string, error: ApiErrorBody): void;
}

/** Returns a `Realtime` that passes each call to `defer` instead of running it. */
export function createDeferredRealtime(
  realtime: Realtime,
  defer: (call: () => void) => void,
): Realtime {
  return {
    emitToUsers: (userIds, event, ...payload) =>
      defer(() => realtime.emitToUsers(userIds, event, ...payload)),
    emitToOpenChannel: (channelId, userIds, event, ...payload) =>
      defer(() =>
        realtime.emitToOpenChannel(channelId, userIds, event, ...payload),
      ),
    notifyDataChanged: (...args) =>
      defer(() => realtime.notifyDataChanged(...args)),
    disconnectUser: (...args) => defer(() => realtime.disconnectUser(...args)),
    disconnectSession: (...args) =>
      defer(() => realtime.disconnectSession(...args)),
  };
}
