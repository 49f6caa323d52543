import type {
  NotificationCenter,
  NotificationData,
} from '../../../mobile/src/device';
import { removeBanner, showBanner } from './systemBanner';
import { getSimulation } from './simulation';

/** The tab's title stands in for the app icon's badge. */
function setTitleBadge(count: number): void {
  const title = document.title.replace(/^\(\d+\) /, '');
  document.title = count > 0 ? `(${count}) ${title}` : title;
}

function isPermitted(): boolean {
  return getSimulation().notificationPermission === 'granted';
}

export function createNotificationCenter(): NotificationCenter {
  const tapHandlers = new Set<(data: NotificationData) => void>();

  return {
    hasPermission: async () => isPermitted(),
    requestPermission: async () => getSimulation().notificationPermission,
    async displayNotification({ title, body, data }) {
      if (isPermitted()) {
        showBanner({
          title,
          body,
          onTap: () => tapHandlers.forEach(handler => handler(data)),
        });
      }
    },
    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    setBadgeCount: async count => setTitleBadge(count),
    async clearAll() {
      removeBanner();
      setTitleBadge(0);
    },
  };
}
