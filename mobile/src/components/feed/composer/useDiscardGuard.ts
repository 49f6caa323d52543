import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useSheets } from '../../ui';

/** Asks before a screen with unsaved changes closes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { confirmDiscard } = useSheets();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeAfterSave() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
