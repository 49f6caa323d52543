import { useEffect } from 'react';
import { useSheetLayer } from './SheetProvider';
import { useSheets } from './useSheets';

/** Asks before a dismissal or `closeAllSheets` loses a sheet's changes. Returns the sheet's `onRequestClose`. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { close, setHasUnsavedChanges } = useSheetLayer();
  const { confirmDiscard } = useSheets();

  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [setHasUnsavedChanges, hasUnsavedChanges],
  );

  return async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      close();
    }
  };
}
