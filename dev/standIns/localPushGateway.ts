import type {
  DevicePlatform,
  PushGateway,
  PushNotification,
} from '../../mobile/src/device';

export interface LocalPushRegistration {
  token: string;
  platform: DevicePlatform;
  endpointId: string;
}

export interface LocalPushGateway extends PushGateway {
  getRegistration(): LocalPushRegistration | null;
  /** Delivers `notification` as a vendor would: only while the phone is registered. */
  emitNotification(notification: PushNotification): void;
}

export function createLocalPushGateway(deviceToken: string): LocalPushGateway {
  const handlers = new Set<(notification: PushNotification) => void>();
  let registration: LocalPushRegistration | null = null;

  return {
    onToken(handler) {
      handler(deviceToken);
      // The local token never rotates, so there is no subscription to remove.
      return () => {};
    },
    async register(token, platform) {
      registration = { token, platform, endpointId: `local:${token}` };
      return { endpointId: registration.endpointId };
    },
    async unregister() {
      registration = null;
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    getRegistration: () => registration,
    emitNotification(notification) {
      if (registration) {
        handlers.forEach(handler => handler(notification));
      }
    },
  };
}
