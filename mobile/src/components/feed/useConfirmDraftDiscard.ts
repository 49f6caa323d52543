import { useTranslation } from 'react-i18next';
import { useSheets } from '../ui';

export function useConfirmDraftDiscard(): () => Promise<boolean> {
  const { t } = useTranslation(['feed', 'common']);
  const { confirm } = useSheets();
  return () =>
    confirm({
      title: t('discardDraft'),
      message: t('common:discardChanges.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
}
