import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';
import type { Device } from '../device';
import { createAppleSignIn } from './appleSignIn';
import type { BuildSettings } from './buildSettings';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { faceDetector } from './faceDetector';
import { fileStore } from './fileStore';
import { createGoogleSignIn } from './googleSignIn';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { CityMap, Viewfinder } from './lazyViews';
import { createLocationProvider } from './locationProvider';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationCenter } from './notificationCenter';
import { requestPermission } from './permissions';
import { secretStore } from './secretStore';
import { generateUuid } from './uuid';
import { VideoPlayer } from './VideoPlayer';

/** Builds the phone's `Device`, without a `pushGateway` or `billing`. */
export function createNativeDevice({
  serverUrl,
  hasMapsKey,
  googleClientIds,
  appleWebClient,
}: BuildSettings): Device {
  return {
    // Created first, so that an error in another adapter is redacted.
    crashReporter: createCrashReporter(),
    info: deviceInfo,
    storage: createAsyncStorage('homefolk'),
    secrets: secretStore,
    files: fileStore,
    network: createNetworkMonitor(serverUrl),
    location: createLocationProvider(),
    mediaPicker,
    imageResizer,
    VideoPlayer,
    selfieCamera: {
      requestPermission: () => requestPermission('camera'),
      Viewfinder,
    },
    faceDetector,
    notifications: createNotificationCenter(),
    haptics,
    clipboard: { copyText: text => Clipboard.setString(text) },
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    links: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    generateUuid,
    CityMap: hasMapsKey ? CityMap : undefined,
    appleSignIn: createAppleSignIn(appleWebClient),
    googleSignIn: googleClientIds && createGoogleSignIn(googleClientIds),
  };
}
