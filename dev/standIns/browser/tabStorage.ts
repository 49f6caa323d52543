import type { KeyValueStorage, SecretStore } from '../../../mobile/src/device';

const TAB_ID_STORAGE_KEY = 'tabId';

/** Returns an id that is unique to this tab and survives a reload. */
export function getTabId(): string {
  const tabId =
    sessionStorage.getItem(TAB_ID_STORAGE_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(TAB_ID_STORAGE_KEY, tabId);
  return tabId;
}

/** Uses `sessionStorage`, so that two tabs are two phones. */
export function createTabStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  const readValue = (key: string) => sessionStorage.getItem(prefix + key);
  const removeValue = (key: string) => sessionStorage.removeItem(prefix + key);

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => removeValue(key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    removeMany: async keys => keys.forEach(removeValue),
  };
}

export function createTabSecretStore(): SecretStore {
  const { getItem, setItem, removeItem } = createTabStorage('secrets');
  return { getSecret: getItem, setSecret: setItem, removeSecret: removeItem };
}
