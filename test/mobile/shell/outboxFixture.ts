import type { ApiClient } from '../../../mobile/src/services/apiClient';
import {
  ApiError,
  type ApiErrorCode,
} from '../../../mobile/src/services/apiError';
import { createJsonStorage } from '../../../mobile/src/services/jsonStorage';
import { createOutbox } from '../../../mobile/src/state/outbox/outbox';
import type { OutboxEntry } from '../../../mobile/src/state/outbox/outboxEntry';
import { createOutboxRepository } from '../../../mobile/src/state/outbox/outboxRepository';
import { sessionChanged } from '../../../mobile/src/state/sessionSlice';
import { createAppStore } from '../../../mobile/src/state/store';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { buildLocalMedia, buildMediaRef } from '../../fakes/sampleData';

export const MAX_BACKOFF_MS = 30_000;

export function createApiError(code: ApiErrorCode, retryAfterSec?: number) {
  return new ApiError({ code, message: code, retryAfterSec });
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A device and an idempotent server. Each `startOutbox` call is a new run of the app. */
export function createOutboxFixture() {
  const device = createFakeDevice();
  const deliveredEntries = new Map<string, OutboxEntry>();
  const deliverEntry = async (entry: OutboxEntry) => {
    deliveredEntries.set(entry.clientId, entry);
  };
  const sendEntry = jest.fn(deliverEntry);
  const uploadMedia: jest.MockedFunction<ApiClient['uploadMedia']> = jest.fn();
  uploadMedia.mockImplementation(async () => buildMediaRef());
  const onError = jest.fn();

  async function startOutbox() {
    const store = createAppStore();
    store.dispatch(
      sessionChanged({ token: 'token', memberId: 'member', restriction: null }),
    );
    const repository = createOutboxRepository(
      store,
      createJsonStorage(device.storage),
      device,
    );
    await repository.restoreEntries();
    const outbox = createOutbox({
      repository,
      uploadMedia,
      sendEntry,
      onError,
    });
    return {
      ...outbox,
      listEntries: repository.listEntries,
      enqueueText: (
        payload: string,
        { queueKey = 'chat', photoCount = 0 } = {},
      ) =>
        outbox.enqueue('message', {
          queueKey,
          payload,
          media: Array.from({ length: photoCount }, () => buildLocalMedia()),
        }),
    };
  }

  return {
    device,
    deliverEntry,
    sendEntry,
    uploadMedia,
    onError,
    startOutbox,
    listDeliveredTexts: (queueKey = 'chat') =>
      [...deliveredEntries.values()]
        .filter(entry => entry.queueKey === queueKey)
        .map(entry => entry.payload),
  };
}
