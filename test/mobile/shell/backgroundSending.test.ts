import { act, screen, waitFor } from '@testing-library/react-native';
import { useOutbox } from '../../../mobile/src/queries';
import { renderApp } from '../support/renderApp';
import { renderHookWithProviders } from '../support/renderWithProviders';
import { createSignedInPhone } from '../support/testPhone';

const mockSender = { kind: 'note', send: jest.fn(async () => {}) };

jest.mock('../../../mobile/src/queries/findOutboxSender', () => ({
  findOutboxSender: () => mockSender,
}));

test('an entry queued before the app was killed is sent once while Discover is open', async () => {
  const phone = await createSignedInPhone();
  const firstRun = await renderHookWithProviders(
    () => useOutbox(mockSender),
    phone,
  );
  await act(async () => phone.device.network.setOnline(false));
  await act(() =>
    firstRun.result.current.enqueue({ queueKey: 'chat', payload: 'hi' }),
  );
  await firstRun.unmountAsync();

  phone.device.network.setOnline(true);
  await renderApp(phone);

  await waitFor(() =>
    expect([...phone.device.storage.values.keys()].join()).not.toContain(
      'outbox',
    ),
  );
  expect(mockSender.send).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});
