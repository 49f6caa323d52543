import type { PermissionResult, Unsubscribe } from './common';

/** The string values of a push payload, which include `targetType` and `targetId`. */
export type NotificationData = Record<string, string>;

export interface PushNotification {
  /** A notification replaces a displayed one that has the same `id`. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationCenter {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<PermissionResult>;
  /** `channelName` is the translated name under which Android's settings list the notifications. */
  displayNotification(
    notification: PushNotification,
    channelName: string,
  ): Promise<void>;
  /** Calls `handler` once for each tap, including a tap that launched the app. */
  onTap(handler: (data: NotificationData) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the displayed notifications and the app icon's badge. */
  clearAll(): Promise<void>;
}
