import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceProvider } from '../device';
import type { AppDependencies } from './appDependencies';
import { createRuntime, type Runtime } from './createRuntime';
import { RuntimeContext } from './RuntimeContext';
import { restoreRuntime, startRuntime } from './startRuntime';

interface RuntimeProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Renders `children` once the phone's stored state has been restored. */
export function RuntimeProvider({
  dependencies,
  children,
}: RuntimeProviderProps) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const newRuntime = createRuntime(dependencies);
    let isMounted = true;
    let stopRuntime: (() => void) | undefined;
    void restoreRuntime(newRuntime).then(() => {
      if (isMounted) {
        stopRuntime = startRuntime(newRuntime);
        setRuntime(newRuntime);
      }
    });
    return () => {
      isMounted = false;
      stopRuntime?.();
    };
  }, [dependencies]);

  if (!runtime) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <DeviceProvider device={runtime.device}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            {children}
          </QueryClientProvider>
        </StoreProvider>
      </DeviceProvider>
    </RuntimeContext>
  );
}
