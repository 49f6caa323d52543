import { useCallback, useEffect, useRef, type SetStateAction } from 'react';
import { draftChanged, draftCleared } from './draftsSlice';
import {
  useAppSelector,
  useAppStore,
  type AppStore,
  type RootState,
} from './store';

function selectDraft<Value>(state: RootState, key: string) {
  return state.drafts[key] as Value | undefined;
}

/** Clears each draft whose key matches `keyPattern` and whose value satisfies `isCleared`. */
export function clearDrafts<Value>(
  store: AppStore,
  keyPattern: RegExp,
  isCleared: (value: Value) => boolean,
): void {
  for (const [key, value] of Object.entries(store.getState().drafts)) {
    if (keyPattern.test(key) && isCleared(value as Value)) {
      store.dispatch(draftCleared(key));
    }
  }
}

/**
 * Like `useState`, but the value is stored under `key` until it is cleared or the member signs
 * out. The value must be serializable as JSON.
 */
export function useDraft<Value>(key: string, defaultValue: Value) {
  const store = useAppStore();
  const savedValue = useAppSelector(state => selectDraft<Value>(state, key));
  const defaultValueRef = useRef(defaultValue);
  useEffect(() => {
    defaultValueRef.current = defaultValue;
  });

  const setDraft = useCallback(
    (update: SetStateAction<Value>) => {
      const currentValue =
        selectDraft<Value>(store.getState(), key) ?? defaultValueRef.current;
      const value = update instanceof Function ? update(currentValue) : update;
      store.dispatch(draftChanged({ key, value }));
    },
    [store, key],
  );
  const clearDraft = useCallback(() => {
    store.dispatch(draftCleared(key));
  }, [store, key]);

  return [savedValue ?? defaultValue, setDraft, clearDraft] as const;
}
