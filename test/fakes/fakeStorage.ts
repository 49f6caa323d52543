import type {
  FileStore,
  KeyValueStorage,
  SecretStore,
} from '../../mobile/src/device';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

/** Like Android's storage, it accepts a value over 2 MB but cannot read it back. */
export function createFakeStorage() {
  const values = new Map<string, string>();

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  const storage: KeyValueStorage = {
    getItem: async key => readValue(key),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return { ...storage, values };
}

export function createFakeSecretStore() {
  const { getItem, setItem, removeItem, values } = createFakeStorage();
  const secrets: SecretStore = {
    getSecret: getItem,
    setSecret: setItem,
    removeSecret: removeItem,
  };
  return { ...secrets, values };
}

export function createFakeFileStore() {
  const persistedUris = new Set<string>();
  let copyCount = 0;
  const files: FileStore = {
    async persistMedia(media) {
      copyCount += 1;
      const uri = `file:///persisted/${copyCount}`;
      persistedUris.add(uri);
      return { ...media, uri };
    },
    resolveUri: uri => uri,
    removeMedia: async media => void persistedUris.delete(media.uri),
    clearAll: async () => persistedUris.clear(),
    createUploadBody: async () => new FormData(),
    exportFile: async () => 'saved',
  };
  return { ...files, persistedUris };
}
