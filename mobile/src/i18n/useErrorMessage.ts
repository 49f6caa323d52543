import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/apiError';

/** Returns a function that turns any thrown value into a translated sentence. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error =>
      // A newer server can send a code that this version has no text for.
      error instanceof ApiError ? t([error.code, 'unknown']) : t('unknown'),
    [t],
  );
}
