import { NativeModules } from 'react-native';
import { installHermesGlobals } from './hermesGlobals';
import { nativeModules, resetNativeModules } from './nativeModules';

// The camera library consists of C++ objects, so it has no native module to replace.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: () =>
    jest.requireActual('./nativeModules').nativeModules.VisionCameraPhotoOutput,
}));

Object.assign(NativeModules, nativeModules);

// Libraries read their native constants on import, before the first test.
resetNativeModules();
installHermesGlobals();

beforeEach(() => {
  resetNativeModules();
  global.fetch = jest.fn(async () => ({ ok: true }));
});
