import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import { ConfirmSheet, type ConfirmOptions } from './ConfirmSheet';
import { useSheetHost } from './SheetProvider';

export function useSheets() {
  const { t } = useTranslation();
  const host = useSheetHost();

  return useMemo(() => {
    /** Resolves to false if the member cancels or dismisses the sheet. */
    async function confirm(options: ConfirmOptions): Promise<boolean> {
      let isConfirmed = false;
      await host.showSheet(close => (
        <ConfirmSheet
          {...options}
          onConfirm={() => {
            isConfirmed = true;
            close();
          }}
        />
      ));
      return isConfirmed;
    }

    return {
      ...host,
      confirm,
      showActions: (props: ActionSheetProps) =>
        host.showSheet(() => <ActionSheet {...props} />),
      /** Asks before typed text or unsaved changes are lost. */
      confirmDiscard: () =>
        confirm({
          title: t('discardChanges.title'),
          message: t('discardChanges.message'),
          confirmLabel: t('discard'),
          cancelLabel: t('discardChanges.keepEditing'),
          isDestructive: true,
        }),
    };
  }, [host, t]);
}
