import type {
  NotificationCenter,
  NotificationData,
} from '../../../mobile/src/device';
import { removeBanner, showBanner } from './systemBanner';
import { getSimulation } from './simulation';

/** A `sessionStorage` key. At its next start, the app receives the NotificationData stored there as a tap. */
export const LAUNCH_TAP_STORAGE_KEY = 'launchTap';

function takeLaunchTap(): NotificationData | null {
  const json = sessionStorage.getItem(LAUNCH_TAP_STORAGE_KEY);
  sessionStorage.removeItem(LAUNCH_TAP_STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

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
      const launchTap = takeLaunchTap();
      if (launchTap) {
        handler(launchTap);
      }
      return () => tapHandlers.delete(handler);
    },
    setBadgeCount: async count => setTitleBadge(count),
    async clearAll() {
      removeBanner();
      setTitleBadge(0);
    },
  };
}
