import { DeviceEventEmitter } from 'react-native';
import { createNetworkMonitor } from '../../../mobile/src/native/networkMonitor';
import { SERVER_URL } from './support/nativeModules';

jest.useFakeTimers();

let statuses;
let unsubscribe;

async function emitConnectivity(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  statuses = [];
  unsubscribe = createNetworkMonitor(SERVER_URL).subscribe(isOnline =>
    statuses.push(isOnline),
  );
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => unsubscribe());

test('only our own server is probed', () => {
  const probedUrls = new Set(fetch.mock.calls.map(([url]) => url));

  expect([...probedUrls]).toEqual([`${SERVER_URL}/api/health/live`]);
});

test('the phone stays online when Google is unreachable but our server responds', async () => {
  await emitConnectivity({ isConnected: true, isInternetReachable: false });

  expect(statuses).toEqual([true]);
});

test('a disconnection and a reconnection are both reported', async () => {
  await emitConnectivity({ isConnected: false });
  await emitConnectivity({ isConnected: true });

  expect(statuses).toEqual([true, false, true]);
});

test('a network that cannot reach our server is offline', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await emitConnectivity({ isConnected: true, isInternetReachable: true });

  expect(statuses).toEqual([true, false]);
});

test('a probe that never gets a response times out as offline', async () => {
  fetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  await emitConnectivity({ isConnected: true });
  await jest.advanceTimersByTimeAsync(25_000);

  expect(statuses).toEqual([true, false]);
});

test('recovery is reported within 5 s without a connectivity event', async () => {
  fetch.mockResolvedValue({ ok: false });
  await emitConnectivity({ isConnected: true });

  fetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(5000);

  expect(statuses).toEqual([true, false, true]);
});
