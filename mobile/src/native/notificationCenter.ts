import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationCenter,
  NotificationData,
  PushNotification,
} from '../device';

const CHANNEL_ID = 'activity';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function readData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, String(value)]),
  );
}

/** notifee renders a title and a body as HTML on Android. */
function escapeAndroidText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function displayNotification(
  { id, title, body, data }: PushNotification,
  channelName: string,
): Promise<void> {
  // Creating an existing channel only updates its name, which follows the app's language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeAndroidText(title),
    body: escapeAndroidText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      // Without a `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call it while the entry point loads: notifee needs its background handler before any event. */
export function createNotificationCenter(): NotificationCenter {
  const tapHandlers = new Set<(data: NotificationData) => void>();
  // A tap that launches the app arrives both as an event and as the initial notification.
  const tappedIds = new Set<string | undefined>();
  let pendingTap: NotificationData | null = null;

  function deliverPendingTap(): void {
    const data = pendingTap;
    if (data && tapHandlers.size > 0) {
      pendingTap = null;
      tapHandlers.forEach(handler => handler(data));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    if (notification && !tappedIds.has(notification.id)) {
      tappedIds.add(notification.id);
      pendingTap = readData(notification);
      deliverPendingTap();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(launchEvent => handleTap(launchEvent?.notification));

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()) ? 'granted' : 'denied',
    displayNotification(notification, channelName) {
      tappedIds.delete(notification.id);
      return displayNotification(notification, channelName);
    },
    onTap(handler) {
      tapHandlers.add(handler);
      deliverPendingTap();
      return () => tapHandlers.delete(handler);
    },
    setBadgeCount: count => notifee.setBadgeCount(count),
    async clearAll() {
      pendingTap = null;
      await notifee.cancelAllNotifications();
      await notifee.setBadgeCount(0);
    },
  };
}
