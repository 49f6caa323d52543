import { MEMBER_KEY_PREFIX, type JsonStorage } from '../services/jsonStorage';
import { draftChanged, type Draft } from './draftsSlice';
import { preferencesChanged, type Preferences } from './preferencesSlice';
import type { AppStore, RootState } from './store';

const PREFERENCES_KEY = 'preferences';
export const DRAFT_KEY_PREFIX = `${MEMBER_KEY_PREFIX}draft:`;

/** Loads the preferences and the drafts. The session must be restored first. */
export async function restoreStore(store: AppStore, storage: JsonStorage) {
  const preferences = await storage.readValue<Preferences>(PREFERENCES_KEY);
  store.dispatch(preferencesChanged(preferences ?? {}));
  const drafts = await storage.readByPrefix<Draft>(DRAFT_KEY_PREFIX);
  drafts.forEach(draft => store.dispatch(draftChanged(draft)));
}

function writeChanges(
  storage: JsonStorage,
  previous: RootState,
  { preferences, drafts }: RootState,
) {
  const writes = Object.keys({ ...previous.drafts, ...drafts })
    .filter(key => drafts[key] !== previous.drafts[key])
    .map(key =>
      drafts[key] === undefined
        ? storage.removeValue(DRAFT_KEY_PREFIX + key)
        : storage.writeValue(DRAFT_KEY_PREFIX + key, {
            key,
            value: drafts[key],
          }),
    );
  if (preferences !== previous.preferences) {
    writes.push(storage.writeValue(PREFERENCES_KEY, preferences));
  }
  return Promise.all(writes);
}

/** Saves each change to the preferences and the drafts. Returns the unsubscribe function. */
export function persistStore(
  store: AppStore,
  storage: JsonStorage,
  onError: (error: unknown) => void,
) {
  let savedState = store.getState();
  return store.subscribe(() => {
    writeChanges(storage, savedState, store.getState()).catch(onError);
    savedState = store.getState();
  });
}
