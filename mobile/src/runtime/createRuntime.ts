import { notifyManager } from '@tanstack/react-query';
import { findOutboxSender } from '../queries/findOutboxSender';
import {
  createOfflineCache,
  createPersistenceOptions,
} from '../queries/offlineCache';
import { createQueryClient } from '../queries/queryClient';
import { ME_QUERY_KEY } from '../queries/useMe';
import { createApiClient, type ApiClient } from '../services/apiClient';
import { createJsonStorage } from '../services/jsonStorage';
import { createSocketConnection } from '../services/socketConnection';
import { createTokenRevoker } from '../services/tokenRevoker';
import { createOutbox } from '../state/outbox/outbox';
import { createOutboxRepository } from '../state/outbox/outboxRepository';
import { createSessionManager } from '../state/sessionManager';
import { createAppStore } from '../state/store';
import type { AppDependencies } from './appDependencies';

/** Constructs the app's long-lived objects, without side effects. */
export function createRuntime(dependencies: AppDependencies) {
  const { device, serverUrl, transport, createSocket } = dependencies;
  const reportError = (error: unknown) =>
    device.crashReporter.recordError(error);
  const store = createAppStore();
  const getToken = () => store.getState().session.token;
  const storage = createJsonStorage(device.storage);
  const tokenRevoker = createTokenRevoker(device.secrets, transport);
  const socket = createSocketConnection(createSocket, serverUrl);

  const queryClient = createQueryClient();
  // Sign-in caches Me before any component observes it.
  queryClient.setQueryDefaults(ME_QUERY_KEY, createPersistenceOptions());
  const offlineCache = createOfflineCache({
    queryClient,
    storage,
    appVersion: device.info.appVersion,
    isSignedIn: () => getToken() !== null,
    onError: reportError,
  });

  const api: ApiClient = createApiClient({
    transport,
    files: device.files,
    getToken,
    onSessionError: error => sessionManager.applySessionError(error.body),
  });

  const outboxRepository = createOutboxRepository(store, storage, device);
  const outbox = createOutbox({
    repository: outboxRepository,
    uploadMedia: api.uploadMedia,
    async sendEntry(entry, signal) {
      await findOutboxSender(entry.kind).send(entry, {
        api,
        socket,
        queryClient,
        signal,
      });
      // Screens must receive the cached result before the entry is removed, or its row blinks out.
      await new Promise<void>(resolve => notifyManager.schedule(resolve));
    },
    onError: reportError,
  });

  const sessionManager = createSessionManager({
    device,
    store,
    storage,
    tokenRevoker,
    resetMemberState() {
      outbox.pause();
      socket.close();
      queryClient.clear();
    },
  });

  return {
    api,
    device,
    offlineCache,
    outbox,
    outboxRepository,
    queryClient,
    reportError,
    serverUrl,
    sessionManager,
    socket,
    storage,
    store,
    tokenRevoker,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
