import { useMemo } from 'react';
import { i18n } from '../../../i18n';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import { ConfirmSheet, type ConfirmOptions } from './ConfirmSheet';
import { useSheetHost } from './SheetProvider';

export function useSheets() {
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
          title: i18n.t('discardChanges.title'),
          message: i18n.t('discardChanges.message'),
          confirmLabel: i18n.t('discard'),
          cancelLabel: i18n.t('discardChanges.keepEditing'),
          isDestructive: true,
        }),
    };
  }, [host]);
}
