import type { NetworkMonitor } from '../../../mobile/src/device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
