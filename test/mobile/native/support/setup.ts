import { NativeModules } from 'react-native';
import { nativeModules, resetNativeModules } from './nativeModules';

// The camera library consists of C++ objects, so it has no native module to replace.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: () =>
    jest.requireActual('./nativeModules').nativeModules.VisionCameraPhotoOutput,
}));

const INTL_APIS_MISSING_FROM_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
INTL_APIS_MISSING_FROM_HERMES.forEach(name => delete Intl[name]);

// Unlike Node's, React Native's FormData takes a file as `{ uri, name, type }`.
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;

Object.assign(NativeModules, nativeModules);

// Libraries read their native constants on import, before the first test.
resetNativeModules();
beforeEach(() => {
  resetNativeModules();
  global.fetch = jest.fn(async () => ({ ok: true }));
});
