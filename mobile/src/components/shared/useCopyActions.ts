import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { useToast, type SheetAction } from '../ui';

/** The action sheet row that copies `text`, or no row if `text` is empty. */
export function useCopyActions(text: string): SheetAction[] {
  const { t } = useTranslation('feed');
  const { clipboard } = useDevice();
  const { showToast } = useToast();

  function copyText() {
    clipboard.copyText(text);
    showToast(t('copied'));
  }

  return text === ''
    ? []
    : [{ label: t('copyText'), icon: Copy, onPress: copyText }];
}
