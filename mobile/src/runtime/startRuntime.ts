import { resolveAppLocale } from '@homefolk/contract/rules/locales';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { changeLocale } from '../i18n';
import { persistStore, restoreStore } from '../state/storePersistence';
import type { Runtime } from './createRuntime';

function getPreferredLocale({ store, device }: Runtime) {
  const { locale } = store.getState().preferences;
  return locale ?? resolveAppLocale(device.info.getLocale());
}

function followLocalePreference(runtime: Runtime) {
  const { store, reportError } = runtime;
  let { locale } = store.getState().preferences;
  return store.subscribe(() => {
    if (locale !== store.getState().preferences.locale) {
      locale = store.getState().preferences.locale;
      changeLocale(getPreferredLocale(runtime)).catch(reportError);
    }
  });
}

/** Loads what the phone has stored, without the network. A part that cannot be read is skipped. */
export async function restoreRuntime(runtime: Runtime): Promise<void> {
  const { store, storage, reportError } = runtime;
  await runtime.sessionManager.restoreSession().catch(reportError);
  await restoreStore(store, storage).catch(reportError);
  if (store.getState().session.token !== null) {
    await runtime.outboxRepository.restoreEntries().catch(reportError);
    await runtime.offlineCache.restoreQueries().catch(reportError);
  }
  await changeLocale(getPreferredLocale(runtime)).catch(reportError);
}

/** Connects a restored runtime to the device's events and storage. Returns the stop function. */
export function startRuntime(runtime: Runtime): () => void {
  const { device, store, storage, reportError } = runtime;
  const appStateSubscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );
  const unsubscribes = [
    () => appStateSubscription.remove(),
    followLocalePreference(runtime),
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
