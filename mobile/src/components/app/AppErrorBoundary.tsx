import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Button, EmptyState, Screen } from '../ui';

function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('shell');
  return (
    <Screen isScrollable>
      <EmptyState
        icon={TriangleAlert}
        tone="alert"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { queryClient, reportError } = useRuntime();

  // If cached data caused the error, rendering it again would repeat the error.
  function clearCachedData() {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== 'me',
    });
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashView}
      onError={reportError}
      onReset={clearCachedData}
    >
      {children}
    </ErrorBoundary>
  );
}
