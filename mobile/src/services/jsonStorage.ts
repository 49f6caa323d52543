import type { KeyValueStorage } from '../device';
import { createSerialQueue } from './serialQueue';

/** Sign-out removes every key that has this prefix. */
export const MEMBER_KEY_PREFIX = 'member:';

/** JSON values in the device's storage. Operations run in call order, and a corrupt value reads as absent. */
export interface JsonStorage {
  readValue<Value>(key: string): Promise<Value | null>;
  readByPrefix<Value>(keyPrefix: string): Promise<Value[]>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeByPrefix(keyPrefix: string): Promise<void>;
}

export function parseJson<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

export function createJsonStorage(storage: KeyValueStorage): JsonStorage {
  const runInOrder = createSerialQueue();

  async function findKeys(keyPrefix: string) {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  async function readByPrefix<Value>(keyPrefix: string) {
    const jsonByKey = await storage.getMany(await findKeys(keyPrefix));
    return Object.values(jsonByKey)
      .map(json => parseJson<Value>(json))
      .filter(value => value !== null);
  }

  return {
    readValue: key =>
      runInOrder(async () => parseJson(await storage.getItem(key))),
    readByPrefix: keyPrefix => runInOrder(() => readByPrefix(keyPrefix)),
    writeValue: (key, value) =>
      runInOrder(() => storage.setItem(key, JSON.stringify(value))),
    removeValue: key => runInOrder(() => storage.removeItem(key)),
    removeByPrefix: keyPrefix =>
      runInOrder(async () => storage.removeMany(await findKeys(keyPrefix))),
  };
}
