import { Platform } from 'react-native';
import { createLocationProvider } from '../../../mobile/src/native/locationProvider';
import { createNativeError, nativeModules } from './support/nativeModules';

const { RNCGeolocation, RNPermissions } = nativeModules;
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

test('a precise position is rounded to about a kilometre', async () => {
  expect(await createLocationProvider().requestPosition()).toEqual({
    status: 'located',
    coordinates: { lat: 53.48, lng: -2.24 },
  });
});

test('only the coarse, foreground permission is requested', async () => {
  await createLocationProvider().requestPosition();

  const expectedPermission = Platform.select({
    ios: 'ios.permission.LOCATION_WHEN_IN_USE',
    android: 'android.permission.ACCESS_COARSE_LOCATION',
  });
  expect(RNPermissions.request.mock.calls).toEqual([[expectedPermission]]);
  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('the position request has low accuracy and a 10 s timeout', async () => {
  await createLocationProvider().requestPosition();

  const [options] = RNCGeolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ enableHighAccuracy: false, timeout: 10_000 });
});

test.each(['denied', 'blocked', 'unavailable'])(
  'the permission status %s is reported as denied',
  async permissionStatus => {
    RNPermissions.request.mockResolvedValue(permissionStatus);

    expect(await createLocationProvider().requestPosition()).toEqual({
      status: 'denied',
    });
  },
);

test('a failed permission request is reported as denied', async () => {
  RNPermissions.request.mockRejectedValue(
    createNativeError('E_INVALID_ACTIVITY'),
  );

  expect(await createLocationProvider().requestPosition()).toEqual({
    status: 'denied',
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'timeout'],
])('the error %s is reported as %s', async (errorName, status) => {
  RNCGeolocation.getCurrentPosition.mockImplementation(
    (_options, _onPosition, onError) =>
      onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );

  expect(await createLocationProvider().requestPosition()).toEqual({ status });
});

test.each([
  ['granted', 'located'],
  ['denied', 'denied'],
])(
  'getPositionIfPermitted does not prompt when the permission is %s',
  async (permissionStatus, status) => {
    RNPermissions.check.mockResolvedValue(permissionStatus);

    expect(
      await createLocationProvider().getPositionIfPermitted(),
    ).toMatchObject({ status });
    expect(RNPermissions.request).not.toHaveBeenCalled();
  },
);
