import { AppErrorBoundary } from './src/components/app/AppErrorBoundary';
import { AppProviders } from './src/components/app/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppDependencies } from './src/runtime/appDependencies';

export type { AppDependencies };

/** Returns the root component, bound to the outside world that an entry point hands in. */
export function createApp(dependencies: AppDependencies) {
  return function App() {
    return (
      <AppProviders dependencies={dependencies}>
        <AppErrorBoundary>
          <RootNavigator />
        </AppErrorBoundary>
      </AppProviders>
    );
  };
}
