import { MINUTE_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import { focusManager, useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { useMe, useRouteMutation } from '../../../mobile/src/queries';
import { renderHookWithProviders } from '../support/renderWithProviders';
import { createSignedInPhone } from '../support/testPhone';

test('data:changed refetches the resource', async () => {
  const phone = await createSignedInPhone();
  const { result } = await renderHookWithProviders(useMe, phone);
  phone.api.handleRoute('GET /me', () => ({ ...phone.me, bio: 'Changed' }));

  await act(async () =>
    phone.socketServer.emit('data:changed', { resources: ['me'] }),
  );

  await waitFor(() => expect(result.current.bio).toBe('Changed'));
});

test('data:changed restarts a first fetch that is in flight', async () => {
  const phone = await createSignedInPhone();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('after the change');
  const { result } = await renderHookWithProviders(
    () => useQuery({ queryKey: ['posts'], queryFn }).data,
    phone,
  );

  await act(async () =>
    phone.socketServer.emit('data:changed', { resources: ['posts'] }),
  );

  await waitFor(() => expect(result.current).toBe('after the change'));
});

test('a reconnect fetches what changed while the socket was down', async () => {
  const phone = await createSignedInPhone();
  const { result } = await renderHookWithProviders(useMe, phone);
  phone.socketServer.dropSockets();
  phone.api.handleRoute('GET /me', () => ({ ...phone.me, bio: 'Changed' }));

  await act(async () => phone.socketServer.restoreSockets());

  await waitFor(() => expect(result.current.bio).toBe('Changed'));
});

test('a mutation fails instead of pausing while offline', async () => {
  const phone = await createSignedInPhone();
  const { result } = await renderHookWithProviders(
    () => useRouteMutation('POST /media/uploads'),
    phone,
  );
  await act(async () => phone.device.network.setOnline(false));

  await act(async () => result.current.mutate({ body: { kind: 'image' } }));

  await waitFor(() =>
    expect(result.current.error).toMatchObject({ code: 'network' }),
  );
});

describe('returning to the foreground', () => {
  async function startApp() {
    const phone = await createSignedInPhone();
    const createSocket = jest.spyOn(phone.dependencies, 'createSocket');
    await renderHookWithProviders(useMe, phone);
    createSocket.mockClear();
    return { phone, createSocket };
  }

  async function backgroundApp(durationMs: number) {
    await act(async () => focusManager.setFocused(false));
    const resumedAt = Date.now() + durationMs;
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(resumedAt);
    await act(async () => focusManager.setFocused(true));
    nowSpy.mockRestore();
  }

  test('replaces the socket after a minute', async () => {
    const { phone, createSocket } = await startApp();

    await backgroundApp(MINUTE_MS);

    expect(createSocket).toHaveBeenCalledTimes(1);
    expect(phone.socketServer.listConnectedTokens()).toEqual([phone.token]);
  });

  test('keeps the socket after a second', async () => {
    const { createSocket } = await startApp();

    await backgroundApp(SECOND_MS);

    expect(createSocket).not.toHaveBeenCalled();
  });

  test('opens no socket while offline', async () => {
    const { phone, createSocket } = await startApp();
    await act(async () => phone.device.network.setOnline(false));

    await backgroundApp(MINUTE_MS);

    expect(createSocket).not.toHaveBeenCalled();
  });
});
