import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../i18n';
import { isApiError } from '../../../services/apiError';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (isApiError(error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="alert"
      title={t('errorState.title')}
      message={getErrorMessage(error)}
    >
      <Button label={t('retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
