import {
  createApiError,
  createOutboxFixture,
  flushPromises,
  MAX_BACKOFF_MS,
} from './outboxFixture';

jest.useFakeTimers();

const createPendingPromise = () => new Promise<never>(() => {});

async function setUpOutbox({ isOnline = true } = {}) {
  const fixture = createOutboxFixture();
  const outbox = await fixture.startOutbox();
  if (isOnline) {
    outbox.resume();
  }
  return { ...fixture, outbox };
}

describe('order', () => {
  test('an entry queued at the moment of reconnect follows those queued offline', async () => {
    const { outbox, listDeliveredTexts } = await setUpOutbox({
      isOnline: false,
    });
    for (const text of ['1', '2', '3']) {
      await outbox.enqueueText(text);
    }

    outbox.resume();
    await outbox.enqueueText('4');
    await flushPromises();

    expect(listDeliveredTexts()).toEqual(['1', '2', '3', '4']);
  });

  test('text does not overtake photos that are still being copied', async () => {
    const { outbox, listDeliveredTexts } = await setUpOutbox();

    await Promise.all([
      outbox.enqueueText('photos', { photoCount: 6 }),
      outbox.enqueueText('text'),
    ]);
    await flushPromises();

    expect(listDeliveredTexts()).toEqual(['photos', 'text']);
  });

  test('a stalled queue does not block another queue', async () => {
    const { outbox, sendEntry, listDeliveredTexts } = await setUpOutbox();
    sendEntry.mockImplementationOnce(createPendingPromise);

    await outbox.enqueueText('stalled');
    await outbox.enqueueText('comment', { queueKey: 'post' });
    await flushPromises();

    expect(listDeliveredTexts('post')).toEqual(['comment']);
  });

  test('a refused entry does not block the entries after it', async () => {
    const { outbox, sendEntry, listDeliveredTexts } = await setUpOutbox();
    sendEntry.mockRejectedValueOnce(createApiError('invalid_input'));

    await outbox.enqueueText('refused');
    await outbox.enqueueText('next');
    await flushPromises();

    expect(listDeliveredTexts()).toEqual(['next']);
  });
});

describe('retries', () => {
  test('a lost ack, a reconnect and a manual retry deliver one message', async () => {
    const { outbox, sendEntry, deliverEntry, listDeliveredTexts } =
      await setUpOutbox();
    sendEntry.mockImplementationOnce(async entry => {
      await deliverEntry(entry);
      throw createApiError('timeout');
    });
    const clientId = await outbox.enqueueText('hi');
    await flushPromises();

    outbox.resume();
    outbox.retry(clientId);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(sendEntry).toHaveBeenCalledTimes(2);
    expect(listDeliveredTexts()).toEqual(['hi']);
    expect(outbox.listEntries()).toEqual([]);
  });

  test.each([
    'network',
    'timeout',
    'internal_error',
    'unavailable',
    'rate_limited',
  ] as const)('%s is retried automatically', async code => {
    const { outbox, sendEntry, listDeliveredTexts } = await setUpOutbox();
    sendEntry.mockRejectedValueOnce(createApiError(code));

    await outbox.enqueueText('hi');
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(listDeliveredTexts()).toEqual(['hi']);
  });

  test('the delay between attempts grows', async () => {
    const { outbox, sendEntry } = await setUpOutbox();
    sendEntry.mockRejectedValue(createApiError('unavailable'));

    await outbox.enqueueText('hi');
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(sendEntry.mock.calls.length).toBeLessThanOrEqual(6);
  });

  test('a retry waits for retryAfterSec', async () => {
    const { outbox, sendEntry } = await setUpOutbox();
    sendEntry.mockRejectedValueOnce(createApiError('rate_limited', 60));

    await outbox.enqueueText('hi');
    await jest.advanceTimersByTimeAsync(59_000);

    expect(sendEntry).toHaveBeenCalledTimes(1);
  });

  test('a refused entry stays failed until the member retries it', async () => {
    const { outbox, sendEntry, listDeliveredTexts } = await setUpOutbox();
    sendEntry.mockRejectedValueOnce(createApiError('cannot_send'));
    const clientId = await outbox.enqueueText('hi');
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    expect(outbox.listEntries()).toMatchObject([
      { status: 'failed', errorCode: 'cannot_send' },
    ]);

    outbox.retry(clientId);
    await flushPromises();

    expect(listDeliveredTexts()).toEqual(['hi']);
  });
});

describe('media', () => {
  test('progress covers all the files of an entry', async () => {
    const { outbox, uploadMedia } = await setUpOutbox();
    uploadMedia.mockImplementationOnce((_media, options) => {
      options?.onProgress?.(0.5);
      return createPendingPromise();
    });

    await outbox.enqueueText('photos', { photoCount: 2 });
    await flushPromises();

    expect(outbox.listEntries()).toMatchObject([{ uploadProgress: 0.25 }]);
  });

  test('discarding an entry cancels its upload and deletes its files', async () => {
    const { outbox, uploadMedia, device } = await setUpOutbox();
    uploadMedia.mockImplementationOnce(createPendingPromise);
    const clientId = await outbox.enqueueText('photo', { photoCount: 1 });

    outbox.discard(clientId);
    await flushPromises();

    expect(uploadMedia.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
    expect(device.files.persistedUris.size).toBe(0);
  });

  test('an uploaded file is not uploaded again after a restart', async () => {
    const { outbox, startOutbox, sendEntry, uploadMedia, listDeliveredTexts } =
      await setUpOutbox();
    sendEntry.mockImplementationOnce(createPendingPromise);
    await outbox.enqueueText('photo', { photoCount: 1 });
    await flushPromises();

    (await startOutbox()).resume();
    await flushPromises();

    expect(listDeliveredTexts()).toEqual(['photo']);
    expect(uploadMedia).toHaveBeenCalledTimes(1);
  });

  test('a retry uploads again if the server no longer has the upload', async () => {
    const { outbox, sendEntry, uploadMedia } = await setUpOutbox();
    sendEntry.mockRejectedValueOnce(createApiError('invalid_media'));
    const clientId = await outbox.enqueueText('photo', { photoCount: 1 });
    await flushPromises();

    outbox.retry(clientId);
    await flushPromises();

    expect(uploadMedia).toHaveBeenCalledTimes(2);
  });
});

test('enqueue rejects and leaves nothing behind when the storage is full', async () => {
  const { outbox, device } = await setUpOutbox();
  jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(outbox.enqueueText('photo', { photoCount: 1 })).rejects.toThrow(
    'disk full',
  );

  expect(outbox.listEntries()).toEqual([]);
  expect(device.files.persistedUris.size).toBe(0);
});
