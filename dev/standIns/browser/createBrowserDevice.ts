import { version } from '../../../mobile/package.json';
import type { Device, DeviceInfo } from '../../../mobile/src/device';
import { createLocalBilling } from '../localBilling';
import { createLocalIdentitySignIns } from '../localIdentitySignIn';
import {
  createLocalPushGateway,
  type LocalPushGateway,
} from '../localPushGateway';
import { CityMap } from './CityMap';
import { createFileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { locationProvider } from './locationProvider';
import { mediaPicker } from './mediaPicker';
import { networkMonitor } from './networkMonitor';
import { createNotificationCenter } from './notificationCenter';
import { getSimulation } from './simulation';
import { showBanner } from './systemBanner';
import { createTabSecretStore, createTabStorage, getTabId } from './tabStorage';
import { VideoPlayer } from './VideoPlayer';
import { Viewfinder } from './Viewfinder';

export interface BrowserDevice extends Device {
  pushGateway: LocalPushGateway;
}

const info: DeviceInfo = {
  platform: 'android',
  appVersion: version,
  deviceName: 'Browser preview',
  getLocale: () => navigator.language,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

function generateUuid(): string {
  return crypto.randomUUID();
}

function copyText(text: string): void {
  navigator.clipboard.writeText(text).catch(console.warn);
}

async function shareText(text: string): Promise<void> {
  showBanner({
    title: 'Share sheet: tap to copy',
    body: text,
    onTap: () => copyText(text),
  });
}

async function openSettings(): Promise<void> {
  showBanner({
    title: 'Phone settings',
    body: 'Change permissions in the dev panel.',
  });
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const tabId = getTabId();

  return {
    info,
    storage: createTabStorage('storage'),
    secrets: createTabSecretStore(),
    files: await createFileStore(tabId),
    network: networkMonitor,
    location: locationProvider,
    mediaPicker,
    imageResizer,
    VideoPlayer,
    selfieCamera: {
      requestPermission: async () => getSimulation().cameraPermission,
      Viewfinder,
    },
    faceDetector: { countFaces: async () => getSimulation().faceCount },
    notifications: createNotificationCenter(),
    haptics: { playEffect: () => {} },
    clipboard: { copyText },
    shareSheet: { shareText },
    links: { openUrl, openSettings },
    crashReporter: { setUserId: () => {}, recordError: console.error },
    generateUuid,
    CityMap,
    ...createLocalIdentitySignIns(tabId, generateUuid),
    pushGateway: createLocalPushGateway(tabId),
    billing: createLocalBilling({
      info,
      storage: createTabStorage('storeAccount'),
      generateUuid,
    }),
  };
}
