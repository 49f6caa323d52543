import type { Device, LocalMedia } from '../../device';
import {
  MEMBER_KEY_PREFIX,
  type JsonStorage,
} from '../../services/jsonStorage';
import type { AppStore } from '../store';
import type { OutboxEntry, OutboxInput } from './outboxEntry';
import {
  entriesRestored,
  entryAdded,
  entryRemoved,
  entryUpdated,
  selectOutboxEntries,
  selectOutboxEntry,
} from './outboxSlice';

const ENTRY_KEY_PREFIX = `${MEMBER_KEY_PREFIX}outbox:`;

/** Keeps the outbox's entries in the store, with one stored value each and copies of their files. */
export function createOutboxRepository(
  store: AppStore,
  storage: JsonStorage,
  device: Device,
) {
  const listEntries = () => selectOutboxEntries(store.getState());
  const findEntry = (clientId: string): OutboxEntry | undefined =>
    selectOutboxEntry(store.getState(), clientId);

  /** Changes the entry in memory only. */
  function updateEntry(clientId: string, changes: Partial<OutboxEntry>) {
    store.dispatch(entryUpdated({ id: clientId, changes }));
  }

  async function writeEntry(clientId: string) {
    const entry = findEntry(clientId);
    if (entry) {
      const status = entry.status === 'failed' ? 'failed' : 'pending';
      await storage.writeValue(ENTRY_KEY_PREFIX + clientId, {
        ...entry,
        status,
      });
    }
  }

  function removeFiles(media: LocalMedia[]) {
    return Promise.all(media.map(item => device.files.removeMedia(item)));
  }

  async function persistNewEntry({ clientId, media }: OutboxEntry) {
    const copies: LocalMedia[] = [];
    try {
      for (const item of media) {
        copies.push(await device.files.persistMedia(item));
      }
      updateEntry(clientId, { media: copies });
      await writeEntry(clientId);
      updateEntry(clientId, { status: 'pending' });
    } catch (error) {
      store.dispatch(entryRemoved(clientId));
      throw error;
    } finally {
      if (!findEntry(clientId)) {
        await removeFiles(copies);
      }
    }
  }

  return {
    listEntries,
    findEntry,
    updateEntry,

    async restoreEntries() {
      const entries = await storage.readByPrefix<OutboxEntry>(ENTRY_KEY_PREFIX);
      store.dispatch(entriesRestored(entries));
    },

    /** Shows the entry at once, and resolves to its `clientId` when it would survive a restart. */
    async addEntry(kind: string, input: OutboxInput<unknown>) {
      const entry: OutboxEntry = {
        clientId: device.generateUuid(),
        kind,
        queueKey: input.queueKey,
        sequence: (listEntries().at(-1)?.sequence ?? 0) + 1,
        createdAt: new Date().toISOString(),
        payload: input.payload,
        media: input.media ?? [],
        uploadedMedia: [],
        uploadProgress: 0,
        status: 'saving',
        errorCode: null,
      };
      store.dispatch(entryAdded(entry));
      await persistNewEntry(entry);
      return entry.clientId;
    },

    saveEntry(clientId: string, changes: Partial<OutboxEntry>) {
      updateEntry(clientId, changes);
      return writeEntry(clientId);
    },

    async removeEntry(clientId: string) {
      const entry = findEntry(clientId);
      store.dispatch(entryRemoved(clientId));
      await storage.removeValue(ENTRY_KEY_PREFIX + clientId);
      // The files of a `saving` entry may still be the caller's originals.
      if (entry && entry.status !== 'saving') {
        await removeFiles(entry.media);
      }
    },
  };
}

export type OutboxRepository = ReturnType<typeof createOutboxRepository>;
