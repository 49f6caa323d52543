import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../device';

export const deviceInfo: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  deviceName: getModel(),
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
