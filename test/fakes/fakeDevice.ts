import { randomUUID } from 'node:crypto';
import type { Device } from '../../mobile/src/device';
import { createFakeNetwork } from './fakeNetwork';
import {
  createFakeFileStore,
  createFakeSecretStore,
  createFakeStorage,
} from './fakeStorage';

const ignoreCall = async () => {};
const EmptyView = () => null;

/** A phone with in-memory storage. A test replaces or spies on the members that it needs. */
export function createFakeDevice() {
  const statefulParts = {
    storage: createFakeStorage(),
    secrets: createFakeSecretStore(),
    files: createFakeFileStore(),
    network: createFakeNetwork(),
  };
  const device: Device = {
    ...statefulParts,
    info: {
      platform: 'ios',
      appVersion: '1.0.0',
      deviceName: 'Test phone',
      getLocale: () => 'en-GB',
      getTimeZone: () => 'Europe/London',
    },
    location: {
      requestPosition: async () => ({ status: 'denied' }),
      getPositionIfPermitted: async () => ({ status: 'denied' }),
    },
    mediaPicker: {
      pickFromLibrary: async () => ({ status: 'cancelled' }),
      captureWithCamera: async () => ({ status: 'cancelled' }),
    },
    imageResizer: { resizeToJpeg: async image => image },
    VideoPlayer: EmptyView,
    selfieCamera: {
      requestPermission: async () => 'denied',
      Viewfinder: EmptyView,
    },
    faceDetector: { countFaces: async () => 1 },
    notifications: {
      hasPermission: async () => true,
      requestPermission: async () => 'granted',
      displayNotification: ignoreCall,
      onTap: () => ignoreCall,
      setBadgeCount: ignoreCall,
      clearAll: ignoreCall,
    },
    haptics: { playEffect: ignoreCall },
    clipboard: { copyText: ignoreCall },
    shareSheet: { shareText: ignoreCall },
    links: { openUrl: ignoreCall, openSettings: ignoreCall },
    crashReporter: { setUserId: ignoreCall, recordError: console.error },
    generateUuid: randomUUID,
  };
  return { ...device, ...statefulParts };
}
