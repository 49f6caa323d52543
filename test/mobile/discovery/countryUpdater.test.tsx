import { HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CountryUpdater } from '../../../mobile/src/components/discovery/CountryUpdater';
import { renderWithProviders } from '../support/renderWithProviders';
import { createSignedInPhone } from '../support/testPhone';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.useRealTimers();
});

async function createPhoneInBerlin(locationMode = 'device') {
  const phone = await createSignedInPhone({
    locationMode,
    currentCountry: 'GB',
  });
  const getPosition = jest
    .spyOn(phone.device.location, 'getPositionIfPermitted')
    .mockResolvedValue({
      status: 'located',
      coordinates: { lat: 52.52, lng: 13.405 },
    });
  phone.api.handleRoute('PUT /me/location', () => ({
    ...phone.me,
    currentCountry: 'DE',
  }));
  return { phone, getPosition };
}

async function openAppAndWaitForBanner(phone) {
  await renderWithProviders(<CountryUpdater />, phone);
  await screen.findByText(/Your country is now Germany/);
}

async function foregroundAfter(delayMs) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await act(async () =>
    appStateListeners.forEach(listener => listener('active')),
  );
}

test.each([
  [59 * MINUTE_MS, 1],
  [HOUR_MS, 2],
])(
  'after a foreground %d ms later, the position was read %d times',
  async (delayMs, expectedCount) => {
    const { phone, getPosition } = await createPhoneInBerlin();
    await openAppAndWaitForBanner(phone);

    await foregroundAfter(delayMs);

    expect(getPosition).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a restart within the hour does not read the position again', async () => {
  const { phone, getPosition } = await createPhoneInBerlin();
  await openAppAndWaitForBanner(phone);
  await foregroundAfter(MINUTE_MS);
  await screen.unmountAsync();

  await renderWithProviders(<CountryUpdater />, phone);
  await foregroundAfter(MINUTE_MS);

  expect(getPosition).toHaveBeenCalledTimes(1);
});

test('a fix that times out is tried again on the next foreground', async () => {
  const { phone, getPosition } = await createPhoneInBerlin();
  getPosition.mockResolvedValueOnce({ status: 'timeout' });
  await renderWithProviders(<CountryUpdater />, phone);

  await foregroundAfter(MINUTE_MS);

  expect(
    await screen.findByText(/Your country is now Germany/),
  ).toBeOnTheScreen();
});

test('a city chosen by hand is never replaced', async () => {
  const { phone, getPosition } = await createPhoneInBerlin('manual');
  await renderWithProviders(<CountryUpdater />, phone);

  await foregroundAfter(HOUR_MS);

  expect(getPosition).not.toHaveBeenCalled();
});
