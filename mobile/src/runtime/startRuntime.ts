import { resolveAppLocale } from '@homefolk/contract/rules/locales';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { changeLocale } from '../i18n';
import { persistStore, restoreStore } from '../state/storePersistence';
import type { Runtime } from './createRuntime';

/** Loads what the phone has stored. It never waits for the network. */
export async function restoreRuntime(runtime: Runtime): Promise<void> {
  const { device, store, storage, reportError } = runtime;
  await runtime.sessionManager.restoreSession();
  await Promise.all([
    restoreStore(store, storage),
    runtime.outboxRepository.restoreEntries(),
    runtime.offlineCache.restoreQueries().catch(reportError),
  ]);
  const { locale } = store.getState().preferences;
  await changeLocale(locale ?? resolveAppLocale(device.info.getLocale()));
}

/** Connects a restored runtime to the device's events and storage. Returns the stop function. */
export function startRuntime(runtime: Runtime): () => void {
  const { device, store, storage, reportError } = runtime;
  const appStateSubscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );
  const unsubscribes = [
    () => appStateSubscription.remove(),
    persistStore(store, storage, reportError),
    runtime.offlineCache.persistQueries(),
    device.network.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      if (isOnline) {
        runtime.tokenRevoker.revokeTokens().catch(reportError);
      }
    }),
  ];
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
