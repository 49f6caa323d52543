import { Platform } from 'react-native';

/** Defines a suite only in the Jest project that runs as `platform`. */
export function describeOnPlatform(
  platform: 'ios' | 'android',
  defineTests: () => void,
) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
