import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS, check, request } from 'react-native-permissions';
import type { PermissionResult } from '../device';

const PLATFORM_PERMISSIONS =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      };

type PermissionName = keyof typeof PLATFORM_PERMISSIONS;

export async function checkPermission(
  name: PermissionName,
): Promise<PermissionResult> {
  const status = await check(PLATFORM_PERMISSIONS[name]);
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export async function requestPermission(
  name: PermissionName,
): Promise<PermissionResult> {
  // Android rejects the request if the app has left the foreground.
  const status = await request(PLATFORM_PERMISSIONS[name]).catch(
    () => RESULTS.DENIED,
  );
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}
