import { useEffect, useReducer } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Bundled data that is evaluated on first use and then kept. */
export interface LazyValue<Value> {
  current?: Value;
  load(): Promise<void>;
}

export function createLazyValue<Value>(
  loadValue: () => Promise<Value>,
): LazyValue<Value> {
  let pendingValue: Promise<Value> | undefined;
  const lazyValue: LazyValue<Value> = {
    async load() {
      pendingValue ??= loadValue();
      lazyValue.current = await pendingValue;
    },
  };
  return lazyValue;
}

/** Returns undefined until `lazyValue` has loaded. */
export function useLazyValue<Value>(lazyValue: LazyValue<Value> | undefined) {
  const { reportError } = useRuntime();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = lazyValue?.current;

  useEffect(() => {
    if (value === undefined) {
      lazyValue?.load().then(rerender, reportError);
    }
  }, [lazyValue, value, reportError]);

  return value;
}
