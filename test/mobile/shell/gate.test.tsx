import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../mobile/src/services/apiError';
import { renderApp } from '../support/renderApp';
import { createSignedInPhone } from '../support/testPhone';

test('an onboarded member starts on Discover', async () => {
  await renderApp(await createSignedInPhone());

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('a reinstall opens Welcome although the keychain holds a token', async () => {
  const phone = await createSignedInPhone();
  phone.device.storage.values.clear();

  await renderApp(phone);

  expect(
    await screen.findByText('People from home, near you.'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(phone.device.secrets.values.size).toBe(0));
});

test('Retry opens the tabs after the account failed to load', async () => {
  const phone = await createSignedInPhone();
  phone.api.handleRoute('GET /me', () => {
    throw new ApiError({ code: 'timeout', message: 'No response' });
  });
  await renderApp(phone);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  phone.api.handleRoute('GET /me', () => phone.me);
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});
