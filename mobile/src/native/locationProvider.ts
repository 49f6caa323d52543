import { MINUTE_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationProvider, LocationResult } from '../device';
import { checkPermission, requestPermission } from './permissions';

const POSITION_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: false,
  timeout: 10 * SECOND_MS,
  maximumAge: 15 * MINUTE_MS,
};

/** Rounds to about 1 km, because an iPhone's owner can turn on Precise Location for any app. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function convertPosition({ coords }: GeolocationResponse): LocationResult {
  return {
    status: 'located',
    coordinates: {
      lat: roundDegrees(coords.latitude),
      lng: roundDegrees(coords.longitude),
    },
  };
}

function convertError(error: GeolocationError): LocationResult {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return { status: 'denied' };
    case error.TIMEOUT:
      return { status: 'timeout' };
    default:
      return { status: 'unavailable' };
  }
}

function getPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => resolve(convertError(error)),
      POSITION_OPTIONS,
    );
  });
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    // The library's own prompt requests fine location.
    skipPermissionRequests: true,
    // The Play services provider ignores `timeout`.
    locationProvider: 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    async requestPosition() {
      const permission = await requestPermission('location');
      return permission === 'granted' ? getPosition() : { status: 'denied' };
    },
    async getPositionIfPermitted() {
      const permission = await checkPermission('location');
      return permission === 'granted' ? getPosition() : { status: 'denied' };
    },
  };
}
