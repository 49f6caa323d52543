import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppErrorBoundary } from '../../../mobile/src/components/app/AppErrorBoundary';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestPhone } from '../support/testPhone';

const renderError = new Error('render failed');

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createTestPhone();
  const recordError = jest.spyOn(phone.device.crashReporter, 'recordError');
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  await renderWithProviders(
    <AppErrorBoundary>
      <FailingScreen />
    </AppErrorBoundary>,
    phone,
  );
  return { FailingScreen, recordError };
}

test('a render error goes to the crash reporter', async () => {
  const { recordError } = await renderFailingScreen();

  expect(recordError).toHaveBeenCalledWith(renderError);
});

test('Start again renders the app after a render error', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
