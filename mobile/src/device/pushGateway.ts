import type { Unsubscribe } from './common';
import type { DevicePlatform } from './deviceInfo';
import type { PushNotification } from './notificationCenter';

export interface PushRegistration {
  /** The vendor's address for this phone. The server passes it to the push relay. */
  endpointId: string;
}

/**
 * A push vendor. After sign-in the app passes each token from `onToken` to `register`, then sends
 * the token, platform and `endpointId` to the server.
 */
export interface PushGateway {
  /** Calls `handler` with the phone's current push token, and again whenever it rotates. */
  onToken(handler: (token: string) => void): Unsubscribe;
  register(token: string, platform: DevicePlatform): Promise<PushRegistration>;
  /** Invalidates the registration, for sign-out. */
  unregister(): Promise<void>;
  /** Calls `handler` for each push that the operating system has not displayed itself. */
  onNotification(
    handler: (notification: PushNotification) => void,
  ): Unsubscribe;
}
