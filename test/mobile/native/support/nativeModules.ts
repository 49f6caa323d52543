import { randomBytes } from 'node:crypto';
import { fileSystemModule, phoneFiles } from './fileSystemModule';
import {
  asyncStorageModule,
  keychainModule,
  keychainValues,
  storedValues,
} from './storageModules';

export const SERVER_URL = 'https://homefolk.test';

/** The values of `mobile/.env`. */
export const buildConfig: Record<string, string> = {};

const noop = () => {};
const asyncNoop = async () => {};
const eventEmitterMethods = { addListener: noop, removeListeners: noop };

/** A phone that is online, grants each permission and has none of the optional settings. */
const defaultModules = {
  FaceDetection: { detect: async () => [] },
  FileReaderModule: {},
  ImagePicker: {
    launchCamera: (_options, callback) => callback({ didCancel: true }),
    launchImageLibrary: (_options, callback) => callback({ didCancel: true }),
  },
  ImageResizer: {
    createResizedImage: async () => ({
      uri: 'file:///resized.jpg',
      width: 1536,
      height: 2048,
      size: 400_000,
    }),
  },
  NativeRNFBTurboApp: {
    ...eventEmitterMethods,
    getConstants: () => ({ NATIVE_FIREBASE_APPS: [] }),
  },
  NativeRNFBTurboCrashlytics: {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    recordErrorPromise: asyncNoop,
    setAttribute: asyncNoop,
    setUserId: asyncNoop,
  },
  Networking: { ...eventEmitterMethods, abortRequest: noop, sendRequest: noop },
  NotifeeApiModule: {
    ...eventEmitterMethods,
    ANDROID_API_LEVEL: 35,
    cancelAllNotifications: asyncNoop,
    createChannel: asyncNoop,
    displayNotification: asyncNoop,
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    setBadgeCount: asyncNoop,
  },
  ReactNativeFs: fileSystemModule,
  RNAppleAuthModule: {
    ...eventEmitterMethods,
    isSupported: true,
    performRequest: asyncNoop,
  },
  RNAppleAuthModuleAndroid: {
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    ResponseType: { ALL: 'ALL' },
    Scope: { ALL: 'ALL' },
    configure: noop,
    signIn: asyncNoop,
  },
  RNAsyncStorage: asyncStorageModule,
  RNCClipboard: { ...eventEmitterMethods, setString: noop },
  RNCConfigModule: { getConfig: () => ({ config: buildConfig }) },
  RNCGeolocation: {
    ...eventEmitterMethods,
    getCurrentPosition: (_options, onPosition) =>
      onPosition({ coords: { latitude: 53.480759, longitude: -2.242631 } }),
    setConfiguration: noop,
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: noop,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNDeviceInfo: {
    ...eventEmitterMethods,
    appVersion: '1.0.0',
    model: 'Test phone',
  },
  RNDocumentPicker: {
    saveDocument: async options => options,
    writeDocuments: async () => [{ uri: 'content://downloads/1', error: null }],
  },
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNGoogleSignin: {
    getConstants: () => ({ SIGN_IN_CANCELLED: 'SIGN_IN_CANCELLED' }),
    configure: asyncNoop,
    playServicesAvailable: async () => true,
    signIn: asyncNoop,
    signOut: asyncNoop,
  },
  RNHapticFeedback: { trigger: noop },
  RNKeychainManager: keychainModule,
  RNMapsAirModule: {},
  RNPermissions: {
    check: async () => 'granted',
    request: async () => 'granted',
  },
  // The camera mock in setup.ts returns this object from `usePhotoOutput`.
  VisionCameraPhotoOutput: {
    capturePhotoToFile: async () => ({ filePath: '/tmp/selfie.jpg' }),
  },
  WebSocketModule: {
    ...eventEmitterMethods,
    close: noop,
    connect: noop,
    send: noop,
  },
};

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );
}

/** The native side of each library, with each method a Jest mock. The libraries' JavaScript runs unchanged. */
export const nativeModules = mapValues(defaultModules, defaultModule =>
  mapValues(defaultModule, member =>
    typeof member === 'function' ? jest.fn() : member,
  ),
);

export function resetNativeModules() {
  for (const [moduleName, defaultModule] of Object.entries(defaultModules)) {
    for (const [memberName, member] of Object.entries(defaultModule)) {
      if (typeof member === 'function') {
        nativeModules[moduleName][memberName]
          .mockReset()
          .mockImplementation(member);
      }
    }
  }
  Object.keys(buildConfig).forEach(key => delete buildConfig[key]);
  buildConfig.SERVER_URL = SERVER_URL;
  phoneFiles.clear();
  storedValues.clear();
  keychainValues.clear();
}

/** Builds the error with which a native module rejects. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
