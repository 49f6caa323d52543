import { act, waitFor } from '@testing-library/react-native';
import {
  useApi,
  useOutbox,
  useOutboxEntries,
  useSession,
  type OutboxSender,
} from '../../../mobile/src/queries';
import { useRestrictionCheck } from '../../../mobile/src/queries/useRestrictionCheck';
import { ApiError } from '../../../mobile/src/services/apiError';
import { useDraft } from '../../../mobile/src/state/useDraft';
import { buildLocalMedia, buildMe } from '../../fakes/sampleData';
import { renderHookWithProviders } from '../support/renderWithProviders';
import {
  createSignedInPhone,
  createTestPhone,
  type TestPhone,
} from '../support/testPhone';

const noteSender: OutboxSender<string> = { kind: 'note', send: async () => {} };

const suspension = {
  code: 'account_suspended',
  message: 'The account is suspended',
  reason: 'Spam',
  until: '2030-01-01T00:00:00.000Z',
} as const;

async function renderSession(phone: TestPhone) {
  const { result, unmountAsync } = await renderHookWithProviders(() => {
    const [draft, setDraft] = useDraft('note', '');
    return {
      ...useSession(),
      api: useApi(),
      outbox: useOutbox(noteSender),
      entries: useOutboxEntries(noteSender),
      draft,
      setDraft,
    };
  }, phone);
  const sendRequest = () =>
    act(() => result.current.api.request('GET /health').catch(() => {}));
  return { result, sendRequest, killApp: unmountAsync };
}

function refuseRequests(phone: TestPhone, error: ApiError) {
  phone.api.handleRoute('GET /health', () => Promise.reject(error));
}

async function signOutOfflineWithUnsentWork() {
  const phone = await createSignedInPhone();
  const app = await renderSession(phone);
  await act(async () => phone.device.network.setOnline(false));
  await act(async () => {
    app.result.current.setDraft('half a sentence');
    await app.result.current.outbox.enqueue({
      queueKey: 'chat',
      payload: 'hi',
      media: [buildLocalMedia()],
    });
  });
  await act(() => app.result.current.signOut());
  return { phone, ...app };
}

describe('signing out', () => {
  test('leaves no stored value and no file', async () => {
    const { phone } = await signOutOfflineWithUnsentWork();

    expect([...phone.device.storage.values.keys()]).toEqual([]);
    expect(phone.device.files.persistedUris.size).toBe(0);
  });

  test('leaves nothing for the next member to see or send', async () => {
    const { phone, result } = await signOutOfflineWithUnsentWork();
    await act(async () => phone.device.network.setOnline(true));

    await act(() =>
      result.current.signIn({ token: 'next-token', me: buildMe() }),
    );

    await waitFor(() => expect(result.current.isSignedIn).toBe(true));
    expect(result.current).toMatchObject({ draft: '', entries: [] });
    expect(phone.socketServer.listConnectedTokens()).toEqual(['next-token']);
  });

  test('while offline revokes the token at the next online start', async () => {
    const { phone, killApp } = await signOutOfflineWithUnsentWork();
    await killApp();

    phone.device.network.setOnline(true);
    await renderSession(phone);

    await waitFor(() => expect(phone.device.secrets.values.size).toBe(0));
    expect(phone.api.listRequests('POST /auth/sign-out')).toMatchObject([
      { token: phone.token },
    ]);
  });
});

describe('a 401', () => {
  const unauthorizedError = new ApiError({
    code: 'unauthorized',
    message: 'Revoked',
  });

  test('signs out', async () => {
    const phone = await createSignedInPhone();
    const { result, sendRequest } = await renderSession(phone);
    refuseRequests(phone, unauthorizedError);

    await sendRequest();

    expect(result.current.isSignedIn).toBe(false);
  });

  test("for the previous member's request does not sign the next member out", async () => {
    const phone = await createSignedInPhone();
    const { result, sendRequest } = await renderSession(phone);
    phone.api.handleRoute('GET /health', async () => {
      await result.current.signOut();
      await result.current.signIn({ token: 'next-token', me: buildMe() });
      throw unauthorizedError;
    });

    await sendRequest();

    expect(phone.socketServer.listConnectedTokens()).toEqual(['next-token']);
  });
});

describe('a suspension', () => {
  test('that arrives over the socket restricts the session', async () => {
    const phone = await createSignedInPhone();
    const { result } = await renderSession(phone);

    await act(async () =>
      phone.socketServer.emit('session:ended', { error: suspension }),
    );

    expect(result.current.restriction).toEqual({
      status: 'suspended',
      reason: 'Spam',
      until: suspension.until,
    });
  });

  test("at sign-in keeps the refusal's token, also after a restart", async () => {
    const phone = createTestPhone();
    const firstRun = await renderSession(phone);
    refuseRequests(
      phone,
      new ApiError({ ...suspension, token: 'appeal-token' }),
    );
    await firstRun.sendRequest();
    await firstRun.killApp();

    await (await renderSession(phone)).sendRequest();

    expect(phone.api.requests.at(-1)?.token).toBe('appeal-token');
  });

  test('is lifted once the server accepts the token again', async () => {
    const phone = await createSignedInPhone();
    phone.api.handleRoute('GET /me', () =>
      Promise.reject(new ApiError(suspension)),
    );
    const { result } = await renderHookWithProviders(
      () => ({ ...useSession(), check: useRestrictionCheck() }),
      phone,
    );
    expect(result.current.restriction).not.toBeNull();

    phone.api.handleRoute('GET /me', () => phone.me);
    await act(() => result.current.check.refetch());

    await waitFor(() => expect(result.current.restriction).toBeNull());
  });
});
