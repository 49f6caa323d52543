import { API_PREFIX } from '@homefolk/contract/routeKey';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../device';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

async function isReachable(url: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'HEAD',
      signal: controller.signal,
    });
    return response.ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Online means that our server responds. Some members' networks block Google, which NetInfo probes by default. */
export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  const healthUrl = `${serverUrl}${API_PREFIX}/health/live`;
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let reportCount = 0;

  function reportStatus(isNowOnline: boolean): void {
    reportCount += 1;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  async function handleStateChange(state: NetInfoState): Promise<void> {
    if (state.isConnected === false) {
      reportStatus(false);
    } else if (state.isInternetReachable === false) {
      // Despite `useNativeReachability`, Android's events carry the result of its own Google probe.
      const reportCountBeforeProbe = reportCount;
      const isServerReachable = await isReachable(healthUrl);
      const isProbeStale = reportCount !== reportCountBeforeProbe;
      if (!isProbeStale) {
        reportStatus(isServerReachable);
      }
    }
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: healthUrl,
    async reachabilityTest(response) {
      reportStatus(response.ok);
      return response.ok;
    },
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      const removeStateListener = NetInfo.addEventListener(
        state => void handleStateChange(state),
      );
      return () => {
        listeners.delete(listener);
        removeStateListener();
      };
    },
  };
}
