import { SECOND_MS } from '@homefolk/contract/rules/time';
import type { ApiClient } from '../../services/apiClient';
import { isApiError, isTransientError } from '../../services/apiError';
import { getBackoffDelayMs } from '../../services/backoff';
import type { OutboxEntry, OutboxInput } from './outboxEntry';
import type { OutboxRepository } from './outboxRepository';

interface OutboxOptions {
  repository: OutboxRepository;
  uploadMedia: ApiClient['uploadMedia'];
  /** Delivers an entry whose media is uploaded. */
  sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void>;
  onError(error: unknown): void;
}

/** The persistent queue of outgoing messages, posts and comments. It starts paused. */
export function createOutbox(options: OutboxOptions) {
  const { repository, uploadMedia, sendEntry, onError } = options;
  const abortControllers = new Map<string, AbortController>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isPaused = true;

  /** Starts the first entry of each queue. A failed entry does not hold up those after it. */
  function processQueues() {
    const visitedQueueKeys = new Set<string>();
    for (const entry of isPaused ? [] : repository.listEntries()) {
      if (entry.status === 'failed' || visitedQueueKeys.has(entry.queueKey)) {
        continue;
      }
      visitedQueueKeys.add(entry.queueKey);
      if (entry.status === 'pending' && !retryTimers.has(entry.clientId)) {
        attemptDelivery(entry).catch(onError).finally(processQueues);
      }
    }
  }

  async function uploadRemainingMedia(entry: OutboxEntry, signal: AbortSignal) {
    const { clientId, media } = entry;
    let { uploadedMedia } = entry;
    const onProgress = (fraction: number) =>
      repository.updateEntry(clientId, {
        uploadProgress: (uploadedMedia.length + fraction) / media.length,
      });
    for (const item of media.slice(uploadedMedia.length)) {
      const mediaRef = await uploadMedia(item, { signal, onProgress });
      uploadedMedia = [...uploadedMedia, mediaRef];
      const uploadProgress = uploadedMedia.length / media.length;
      await repository.saveEntry(clientId, { uploadedMedia, uploadProgress });
    }
    return uploadedMedia;
  }

  async function attemptDelivery(entry: OutboxEntry) {
    const { clientId } = entry;
    const controller = new AbortController();
    const { signal } = controller;
    abortControllers.set(clientId, controller);
    repository.updateEntry(clientId, { status: 'sending' });
    try {
      const uploadedMedia = await uploadRemainingMedia(entry, signal);
      if (signal.aborted) {
        return;
      }
      await sendEntry({ ...entry, uploadedMedia }, signal);
    } catch (error) {
      if (!signal.aborted) {
        abortControllers.delete(clientId);
        await handleFailure(clientId, error);
      }
      return;
    }
    await discardEntry(clientId);
  }

  async function handleFailure(clientId: string, error: unknown) {
    const errorCode = isApiError(error) ? error.code : null;
    if (isApiError(error) && isTransientError(error)) {
      scheduleRetry(clientId, (error.body.retryAfterSec ?? 0) * SECOND_MS);
      repository.updateEntry(clientId, { status: 'pending', errorCode });
      return;
    }
    if (errorCode === null) {
      onError(error);
    }
    if (errorCode === 'invalid_media') {
      // The server deletes uploads that stay unattached, so a retry needs new ones.
      repository.updateEntry(clientId, {
        uploadedMedia: [],
        uploadProgress: 0,
      });
    }
    await repository.saveEntry(clientId, { status: 'failed', errorCode });
  }

  function scheduleRetry(clientId: string, minDelayMs: number) {
    const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
    failureCounts.set(clientId, failureCount);
    const delayMs = Math.max(minDelayMs, getBackoffDelayMs(failureCount));
    const timer = setTimeout(() => {
      retryTimers.delete(clientId);
      processQueues();
    }, delayMs);
    retryTimers.set(clientId, timer);
  }

  function resetBackoff(clientId: string) {
    clearTimeout(retryTimers.get(clientId));
    retryTimers.delete(clientId);
    failureCounts.delete(clientId);
  }

  function abortAttempt(clientId: string) {
    abortControllers.get(clientId)?.abort();
    abortControllers.delete(clientId);
  }

  async function discardEntry(clientId: string) {
    abortAttempt(clientId);
    resetBackoff(clientId);
    await repository.removeEntry(clientId);
  }

  return {
    /** Resolves to the `clientId` once the entry is stored, and rejects if it cannot be stored. */
    enqueue: (kind: string, input: OutboxInput<unknown>) =>
      repository.addEntry(kind, input).finally(processQueues),

    retry(clientId: string) {
      resetBackoff(clientId);
      if (repository.findEntry(clientId)?.status === 'failed') {
        repository
          .saveEntry(clientId, { status: 'pending', errorCode: null })
          .catch(onError);
      }
      processQueues();
    },

    /** Removes the entry and its files, and cancels its upload. */
    discard(clientId: string) {
      discardEntry(clientId).catch(onError).finally(processQueues);
    },

    /** Starts sending, without waiting for any backoff. */
    resume() {
      isPaused = false;
      [...retryTimers.keys()].forEach(resetBackoff);
      processQueues();
    },

    /** Stops sending, and returns the entries in flight to their queues. */
    pause() {
      isPaused = true;
      [...retryTimers.keys()].forEach(resetBackoff);
      for (const clientId of [...abortControllers.keys()]) {
        abortAttempt(clientId);
        repository.updateEntry(clientId, { status: 'pending' });
      }
    },
  };
}
