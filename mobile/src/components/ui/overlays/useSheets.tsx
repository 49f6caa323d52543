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

    /** Asks before typed text or unsaved changes are lost. */
    function confirmDiscard(): Promise<boolean> {
      return confirm({
        title: i18n.t('discardChanges.title'),
        message: i18n.t('discardChanges.message'),
        confirmLabel: i18n.t('discard'),
        cancelLabel: i18n.t('discardChanges.keepEditing'),
        isDestructive: true,
      });
    }

    /** Resolves to false if the member chooses to keep a sheet's unsaved changes. */
    async function closeAllSheets(): Promise<boolean> {
      host
        .listOpenSheets()
        .filter(sheet => !sheet.hasUnsavedChanges)
        .forEach(sheet => sheet.close());
      const unsavedSheets = host.listOpenSheets();
      if (unsavedSheets.length > 0 && !(await confirmDiscard())) {
        return false;
      }
      unsavedSheets.forEach(sheet => sheet.close());
      return true;
    }

    return {
      showSheet: host.showSheet,
      showActions: (props: ActionSheetProps) =>
        host.showSheet(() => <ActionSheet {...props} />),
      confirm,
      confirmDiscard,
      closeAllSheets,
    };
  }, [host]);
}
