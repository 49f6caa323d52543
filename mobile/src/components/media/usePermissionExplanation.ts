import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { useSheets, useToast } from '../ui';

export type MediaPermission = 'camera' | 'library';

/** Returns a function that explains a refused permission and offers the phone's settings. */
export function usePermissionExplanation() {
  const { t } = useTranslation(['media', 'common']);
  const { links } = useDevice();
  const { confirm } = useSheets();
  const { showError } = useToast();

  return useCallback(
    async (permission: MediaPermission) => {
      const isConfirmed = await confirm({
        title: t(`permission.${permission}.title`),
        message: t(`permission.${permission}.message`),
        confirmLabel: t('common:openSettings'),
      });
      if (isConfirmed) {
        await links.openSettings().catch(showError);
      }
    },
    [confirm, links, showError, t],
  );
}
