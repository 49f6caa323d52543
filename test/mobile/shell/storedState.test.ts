import { useQuery, useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import {
  createPersistenceOptions,
  useMe,
  useOutbox,
  useOutboxEntries,
  type OutboxSender,
} from '../../../mobile/src/queries';
import { ApiError } from '../../../mobile/src/services/apiError';
import { useDraft } from '../../../mobile/src/state/useDraft';
import { usePreferences } from '../../../mobile/src/state/usePreferences';
import { renderHookWithProviders } from '../support/renderWithProviders';
import {
  createSignedInPhone,
  createTestPhone,
  type TestPhone,
} from '../support/testPhone';

const noteSender: OutboxSender<string> = { kind: 'note', send: async () => {} };
const queryKey = ['messages', 'test'];
const longMessages = Array.from({ length: 1000 }, () => '家'.repeat(4000));

function useMessages(
  queryFn: () => Promise<string[]>,
  options: object = createPersistenceOptions(),
) {
  return useQuery({ queryKey, queryFn, ...options }).data;
}

function readStorageText(phone: TestPhone) {
  return [...phone.device.storage.values.values()].join();
}

async function startApp<Result>(useResult: () => Result, phone: TestPhone) {
  const { result, unmountAsync } = await renderHookWithProviders(
    useResult,
    phone,
  );
  async function restartOffline() {
    await unmountAsync();
    phone.device.network.setOnline(false);
    return (await renderHookWithProviders(useResult, phone)).result.current;
  }
  return { result, restartOffline };
}

describe('after a cold start without a network', () => {
  test('the member is readable', async () => {
    const phone = await createSignedInPhone();
    const { restartOffline } = await startApp(useMe, phone);

    expect(await restartOffline()).toEqual(phone.me);
  });

  test('a query that did not opt in has no data', async () => {
    const { result, restartOffline } = await startApp(
      () => useMessages(async () => ['hi'], {}),
      await createSignedInPhone(),
    );
    await waitFor(() => expect(result.current).toEqual(['hi']));

    expect(await restartOffline()).toBeUndefined();
  });

  test('data that another app version stored is discarded', async () => {
    const phone = await createSignedInPhone();
    const { result, restartOffline } = await startApp(
      () => useMessages(async () => ['hi']),
      phone,
    );
    await waitFor(() => expect(result.current).toEqual(['hi']));
    await waitFor(() => expect(readStorageText(phone)).toContain('["hi"]'));
    const { values } = phone.device.storage;
    for (const [key, json] of values) {
      if (key.includes('messages')) {
        values.set(
          key,
          JSON.stringify({ ...JSON.parse(json), appVersion: '0.9.0' }),
        );
      }
    }

    expect(await restartOffline()).toBeUndefined();
  });

  test.each([
    ['trimmed', (messages: string[]) => messages.slice(-50), 50],
    ['untrimmed', (messages: string[]) => messages, undefined],
  ])(
    'a queued entry survives beside 1,000 long %s messages',
    async (_name, trimMessages, expectedCount) => {
      const phone = await createSignedInPhone();
      const { result, restartOffline } = await startApp(
        () => ({
          messages: useMessages(
            async () => longMessages,
            createPersistenceOptions(trimMessages),
          ),
          outbox: useOutbox(noteSender),
          entries: useOutboxEntries(noteSender),
        }),
        phone,
      );
      await waitFor(() => expect(result.current.messages?.length).toBe(1000));
      await act(async () => phone.device.network.setOnline(false));
      await act(() =>
        result.current.outbox.enqueue({ queueKey: 'chat', payload: 'hi' }),
      );

      const { messages, entries } = await restartOffline();

      expect(entries).toMatchObject([{ payload: 'hi', status: 'pending' }]);
      expect(messages?.length).toBe(expectedCount);
    },
  );

  test('a draft is kept', async () => {
    const { result, restartOffline } = await startApp(
      () => useDraft('note', ''),
      await createSignedInPhone(),
    );
    const [, setDraft] = result.current;
    await act(async () => setDraft('half a sentence'));

    const [draft] = await restartOffline();

    expect(draft).toBe('half a sentence');
  });

  test("the chosen language replaces the phone's language", async () => {
    const { result, restartOffline } = await startApp(
      usePreferences,
      createArabicPhone(),
    );
    await act(async () => result.current.setLocale('en'));

    expect(await restartOffline()).toMatchObject({ locale: 'en' });
  });
});

function createArabicPhone() {
  const phone = createTestPhone();
  phone.device.info.getLocale = () => 'ar-SY';
  return phone;
}

test("the app starts in the phone's language", async () => {
  const { result } = await startApp(usePreferences, createArabicPhone());

  expect(result.current.locale).toBe('ar');
});

describe('a stored query', () => {
  async function setUpStoredQuery() {
    const phone = await createSignedInPhone();
    const queryFn = jest.fn().mockResolvedValue(['original text']);
    const { result } = await startApp(() => {
      useMessages(queryFn);
      return useQueryClient();
    }, phone);
    await waitFor(() =>
      expect(readStorageText(phone)).toContain('original text'),
    );
    return { phone, queryFn, queryClient: result.current };
  }

  test('follows a direct update of the cache', async () => {
    const { phone, queryClient } = await setUpStoredQuery();

    await act(async () => queryClient.setQueryData(queryKey, ['edited text']));

    await waitFor(() =>
      expect(readStorageText(phone)).toContain('edited text'),
    );
  });

  test('is deleted when the server no longer shows it to the member', async () => {
    const { phone, queryFn, queryClient } = await setUpStoredQuery();
    queryFn.mockRejectedValue(
      new ApiError({ code: 'not_found', message: 'Removed' }),
    );

    await act(() => queryClient.invalidateQueries({ queryKey }));

    await waitFor(() =>
      expect(readStorageText(phone)).not.toContain('original text'),
    );
  });
});
